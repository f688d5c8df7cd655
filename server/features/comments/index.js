export {postComment} from './post.js';
export {listComments} from './read.js';
export {routes} from './routes.js';
export {
  eraseCommentsOf,
  recountCommentsOf,
  setCommentHidden,
} from './visibility.js';
