import {sessionRefused} from '../services/api';
import {authService} from '../services/authService';
import {credentials} from '../services/credentials';
import {live} from '../services/live';
import {storage} from '../services/storage';
import {runAction, runningAction} from './memberActions';
import {defineProviderFlow} from './providerFlow';
import {PERSONAL, personalKey, queryClient} from './queryClient';
import {relationsQuery} from './relations';
import {currentMemberId, signedIn, signedOut, useSession} from './session';
import {closeSheet, openSheet, SIGN_IN_SHEET, useSheet} from './sheet';

let isLeaving = false;

const becomeMember = memberId => {
  queryClient.removeQueries({queryKey: [PERSONAL]});
  useSession.setState({memberId});
  live.restart();
};

// It is public, but would tell the next person who had been here.
const forgetOwnProfile = memberId =>
  queryClient.removeQueries({
    predicate: ({queryKey, state}) =>
      queryKey.includes(memberId) || state.data?.id === memberId,
  });

const endSession = async () => {
  const clearing = credentials.clear();
  forgetOwnProfile(currentMemberId());
  becomeMember(null);
  signedOut.emit();
  await Promise.all([clearing, storage.removeUnder(`${PERSONAL}:`)]);
};

const askToSignInAgain = () => {
  endSession();
  openSheet(SIGN_IN_SHEET, {action: runningAction(), wasSignedOut: true});
};

/** `signIn(provider, action?)`: signs in, then completes the waiting action. */
export const signIn = defineProviderFlow('signIn', {
  start: authService.start,

  onReturn: action => {
    if (action && !useSheet.getState().isOpen) {
      openSheet(SIGN_IN_SHEET, {action});
    }
  },

  finish: async (provider, proof, action) => {
    const {token, user, isNew} = await authService.finish(provider, proof);
    await credentials.save(user.id, token);
    becomeMember(user.id);
    queryClient.setQueryData(personalKey('me'), user);
    // Without these, a vote that already stands would be shown twice.
    await queryClient.prefetchQuery(relationsQuery());
    closeSheet();
    signedIn.emit({user, isNew});
    if (action) {
      runAction(action);
    }
  },
});

/** Signs out at once, offline too: the token then expires unused. */
export const signOut = async () => {
  const token = credentials.token();
  await Promise.allSettled([endSession(), authService.closeSession(token)]);
};

/** Signs out by a request that ends the session itself, as deleting the account does. */
export const signOutAfter = async request => {
  isLeaving = true;
  try {
    await request();
    await endSession();
  } catch (error) {
    if (error.status === 401) {
      askToSignInAgain();
    }
    throw error;
  } finally {
    isLeaving = false;
  }
};

/** Takes up the kept session. A keychain that won't open signs nobody out. */
export const restoreSession = async () => {
  const memberId = await credentials.restore().catch(() => null);
  useSession.setState({memberId});
};

export const watchSession = () =>
  sessionRefused.listen(() => {
    if (currentMemberId() && !isLeaving) {
      askToSignInAgain();
    }
  });
