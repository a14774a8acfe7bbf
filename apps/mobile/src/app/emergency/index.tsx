export { EmergencyScreen as default } from '../../features/reports/emergency-screen';
