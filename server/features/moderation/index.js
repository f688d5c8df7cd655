export {eraseFromLog, listLog} from './log.js';
export {moderate} from './moderate.js';
export {findMemberRecord, listSuspended, listVoters} from './people.js';
export {listOpenReports, listUpcoming} from './queue.js';
