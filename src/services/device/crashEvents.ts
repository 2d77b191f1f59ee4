import type { addIntegration, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

type Integration = Parameters<typeof addIntegration>[0];

export const NAVIGATION_CATEGORY = 'navigation';

const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** Expo's and axios's constants, such as ERR_INTERNAL_SQLITE_ERROR. */
const ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;
const FRAME_PREFIX = '    at ';
const REMOVED_MESSAGE = 'message removed';

/** A stack starts with the message, whose lines Sentry would parse as frames if they look like any. */
function removeMessageFromStack({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith(FRAME_PREFIX)).join('\n');
}

/** The type, code and stack of `error`. Its message and other properties can quote user data. */
function describeError(error: unknown, parseStack: (stack: string) => StackFrame[]): Exception {
  if (!(error instanceof Error)) return { type: 'NonError', value: REMOVED_MESSAGE };
  const code = 'code' in error ? String(error.code) : '';
  return {
    type: ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    value: ERROR_CODE_PATTERN.test(code) ? code : REMOVED_MESSAGE,
    stacktrace: { frames: parseStack(removeMessageFromStack(error)) },
  };
}

/** Replaces the exception before the SDK matches its frames to a source map. */
export function createErrorDescriptionIntegration(): Integration {
  return {
    name: 'ErrorDescription',
    preprocessEvent: (event, hint, client) => {
      const exception = describeError(hint?.originalException, client.getOptions().stackParser);
      const mechanism = event.exception?.values?.[0]?.mechanism;
      event.exception = { values: [{ ...exception, mechanism }] };
    },
  };
}

/** Copies the allowed fields into a new event, so a field that the SDK adds later stays out. */
export function rebuildEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    // The bundle's id, by which Sentry finds its source map.
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(({ type, value, stacktrace, mechanism }) => ({
        type,
        value,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ category }) => category === NAVIGATION_CATEGORY)
      .map(({ category, message, timestamp }) => ({ category, message, timestamp })),
  };
}
