export { NotFoundScreen as default } from '../features/system/not-found-screen';
