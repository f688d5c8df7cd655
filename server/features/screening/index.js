export {banTerm, listBannedTerms, unbanTerm} from './list.js';
export {findBannedProblems, refuseBanned} from './screen.js';
