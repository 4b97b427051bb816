import type * as Sentry from '@sentry/react-native';
import { scrubReport } from './scrubReport';

// The bundler settles this condition, so a build without a DSN holds none of the SDK.
const sentry = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? (require('@sentry/react-native') as typeof Sentry)
  : null;

export function startCrashReports(): void {
  sentry?.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    beforeSend: scrubReport,
    // Breadcrumbs hold request addresses, console lines and the labels of what was tapped.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // The native SDKs send these themselves, without passing through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
