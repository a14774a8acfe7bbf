export { SmellScreen as default } from '../../features/reports/smell-screen';
