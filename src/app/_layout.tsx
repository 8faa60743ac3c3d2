export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
export { RootLayout as default } from '@/shell/root-layout';

/** Puts Home under a screen that a deep link opens, so that going back stays in the app. */
export const unstable_settings = { anchor: 'index' };
