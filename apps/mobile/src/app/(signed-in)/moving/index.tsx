export { MovingScreen as default } from '../../../features/moving/moving-screen';
