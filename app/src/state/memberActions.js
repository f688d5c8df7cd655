import {OFFLINE} from '../services/api';
import {isOffline} from './connectivity';
import {currentMemberId} from './session';
import {openSheet, SIGN_IN_SHEET} from './sheet';
import {showToast} from './toast';

const definitions = new Map();
let running = null;

/** The `{kind, payload}` whose request is under way, if any. */
export const runningAction = () => running;

export const runAction = async action => {
  running = action;
  try {
    return await definitions.get(action.kind)?.run(action.payload);
  } finally {
    running = running === action ? null : running;
  }
};

/** What the sign-in sheet shows for an action: `{title, product?, member?}`. */
export const promptFor = ({kind, payload}) =>
  definitions.get(kind)?.prompt(payload);

/**
 * Defines something that only a member can do, and returns the function that
 * tries it. Offline, that refuses. For a guest it opens the sign-in sheet, and
 * `run(payload)` follows the sign-in, perhaps in a new process. So the payload
 * is JSON that says "make it so", and navigation/resumable.js imports the file
 * that defines the action.
 */
export const defineMemberAction = (kind, {prompt, run}) => {
  definitions.set(kind, {prompt, run});
  return async payload => {
    const action = {kind, payload};
    if (isOffline()) {
      showToast(OFFLINE.message);
    } else if (!currentMemberId()) {
      openSheet(SIGN_IN_SHEET, {action});
    } else {
      return runAction(action);
    }
  };
};
