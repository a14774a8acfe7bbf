export { DiggingScreen as default } from '../../features/reports/digging-screen';
