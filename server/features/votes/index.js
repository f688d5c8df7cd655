export {castVotes, removeVotesOf} from './cast.js';
export {readStandings} from './figures.js';
export {routes} from './routes.js';
export {listVotedProductIds} from './upvoted.js';
