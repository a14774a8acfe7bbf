export { ChangeVisitScreen as default } from '../../../../features/visits/change-visit-screen';
