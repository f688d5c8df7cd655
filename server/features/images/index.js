export {imageRoutes, sendImage} from './routes.js';
export {deleteImages, imageUrl, storeImage} from './service.js';
