export {attachLive} from './attach.js';
