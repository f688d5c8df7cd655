export {adoptAvatar} from './avatar.js';
export {adjustFollowCounts, lockFollowsOf, lockMembers} from './counters.js';
export {createImportedMembers, createMember} from './create.js';
export {
  findMemberByHandle,
  isPublicMember,
  memberNotFound,
  readPublicMemberId,
} from './find.js';
export {readMe} from './me.js';
export {meSchema, routes} from './routes.js';
export {
  blockBetween,
  memberColumns,
  memberFields,
  memberParams,
  memberSchema,
  selectMembers,
  toMember,
} from './shape.js';
export {eraseMember, setModerator, setSuspended} from './standing.js';
