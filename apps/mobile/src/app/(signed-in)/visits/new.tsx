export { NewVisitScreen as default } from '../../../features/visits/new-visit-screen';
