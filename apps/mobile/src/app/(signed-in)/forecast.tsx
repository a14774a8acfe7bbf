export { ForecastScreen as default } from '../../features/insights/forecast-screen';
