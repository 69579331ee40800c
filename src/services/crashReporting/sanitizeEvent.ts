import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const FAILED_CALL_CATEGORY = 'failed-call';

const REMOVED_MESSAGE = '[message removed]';

/**
 * Any other message is removed. An error can quote a file path or the user's own words, and no
 * pattern can recognize those words.
 */
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) property '\w+' of (undefined|null)$/,
  /^(undefined|null) is not a function$/,
  /^Unreadable record: collection=\w+, expectedSchemaVersion=\d+$/,
];

export function isAllowedBreadcrumb(breadcrumb: Breadcrumb): boolean {
  return breadcrumb.category === FAILED_CALL_CATEGORY;
}

/** The stack parser also makes frames from the lines of a message. Those have no code position. */
function isCodeFrame(frame: StackFrame): boolean {
  return frame.colno !== undefined || frame.platform === 'java' || frame.platform === 'cocoa';
}

function sanitizeException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: SAFE_MESSAGE_PATTERNS.some(pattern => pattern.test(value)) ? value : REMOVED_MESSAGE,
    mechanism,
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCodeFrame) },
  };
}

/** Copies only the listed fields, so that a field added by a later SDK is never sent by default. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { errorCode: event.tags?.errorCode },
    contexts: { app, device, os },
    exception: { values: event.exception?.values?.map(sanitizeException) },
    // The SDK merges in native breadcrumbs, which have not passed `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.filter(isAllowedBreadcrumb),
  };
}
