export { RootLayout as default } from '@/src/features/shell/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/src/features/crash/ErrorScreen';
