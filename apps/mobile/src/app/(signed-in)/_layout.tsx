export { SignedInLayout as default } from '../../features/system/signed-in-layout';

// Puts Home under a screen that a link or a notification opens, so that Back leads to it.
export const unstable_settings = { anchor: 'index' };
