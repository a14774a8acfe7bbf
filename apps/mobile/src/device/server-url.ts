import { buildSettings } from '../build-settings';

export const serverUrl = buildSettings.publicUrl;
