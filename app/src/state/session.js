import {create} from 'zustand';
import {createSignal} from '../utils/signal';

/** Who is signed in. Only state/account.js changes it. */
export const useSession = create(() => ({memberId: null}));

export const currentMemberId = () => useSession.getState().memberId;

/** The signed-in member's id, or null for a guest. */
export const useMemberId = () => useSession(session => session.memberId);

/** `{user, isNew}`, after a sign-in on this device but not after a restart. */
export const signedIn = createSignal();

/** After a sign-out, a 401 or the account's deletion. */
export const signedOut = createSignal();
