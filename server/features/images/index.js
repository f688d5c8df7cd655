export {imageRoutes, sendImage} from './routes.js';
export {deleteImages, findImage, imageUrl, storeImage} from './service.js';
