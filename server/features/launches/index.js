export {
  acceptInvitation,
  declineInvitation,
  inviteMaker,
  listInvitationsTo,
  listInvited,
  removeFromLaunch,
} from './coMakers.js';
export {readOwnLaunch} from './ownLaunch.js';
export {RELAUNCH_MONTHS} from './rules.js';
export {DAYS_AHEAD, listOpenDays} from './schedule.js';
export {editLaunch, submitLaunch, withdrawLaunch} from './service.js';
