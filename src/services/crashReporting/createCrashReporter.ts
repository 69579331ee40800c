import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../../types/services/crashReporter';
import { getErrorCode } from '../../utils/errorCode';
import { FAILED_CALL_CATEGORY, isAllowedBreadcrumb, sanitizeEvent } from './sanitizeEvent';

/** A native crash report never passes `beforeSend`, so the native SDKs must not collect these. */
const NATIVE_PRIVACY_OPTIONS = {
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableMemoryIntrospection: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
} satisfies Sentry.ReactNativeOptions;

/**
 * Starts Sentry, which also captures unhandled errors and queues reports on disk while offline.
 * Without `dsn` it is not started, and both methods do nothing.
 */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // Replay and tracing have no sample rate here, because even a rate of zero installs them.
    Sentry.init({
      dsn,
      ...NATIVE_PRIVACY_OPTIONS,
      sendDefaultPii: false,
      // A session is sent on every launch, which would make this usage tracking.
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeBreadcrumb: breadcrumb => (isAllowedBreadcrumb(breadcrumb) ? breadcrumb : null),
      beforeSend: sanitizeEvent,
    });
  }
  return {
    reportError(error: unknown): void {
      Sentry.captureException(error, { tags: { errorCode: getErrorCode(error) } });
    },
    recordFailedCall(operation: string, code: string): void {
      Sentry.addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        message: operation,
        data: { code },
      });
    },
  };
}
