export { NewMoveScreen as default } from '../../../features/moving/new-move-screen';
