export { MenuScreen as default } from '../../features/home/menu-screen';
