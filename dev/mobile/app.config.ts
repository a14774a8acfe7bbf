import { createAppConfig } from '../../apps/mobile/app.config.ts';
import { sampleBuildVariables } from '../sample-supplier.ts';

export default createAppConfig(sampleBuildVariables);
