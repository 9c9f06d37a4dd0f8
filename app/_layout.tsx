export { RootLayout as default } from '@/features/app/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/app/CrashScreen';
