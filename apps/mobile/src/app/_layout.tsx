import { CrashScreen } from '../features/system/crash-screen';

export { RootLayout as default } from '../features/system/root-layout';

// Catches a crash of a layout.
export const ErrorBoundary = CrashScreen;

// Catches a crash of any one screen, and keeps the screens under it.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
