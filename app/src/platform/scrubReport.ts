import type { ErrorEvent, Exception } from '@sentry/react-native';

const CODE_FILE = /\.(js|bundle|jsbundle|tsx?)$/;

function scrubException(exception: Exception): Exception {
  const { type, value = '', mechanism, stacktrace } = exception;
  // A line of a long message can be mistaken for a frame, and its words for a function or a file.
  const frames = stacktrace?.frames
    ?.filter(({ filename = '', lineno }) => lineno && CODE_FILE.test(filename))
    .map(({ filename, function: name, lineno, colno, in_app }) => ({
      filename,
      function: name && value.includes(name) ? undefined : name,
      lineno,
      colno,
      in_app,
    }));
  return {
    type,
    value: 'Message withheld',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/**
 * Rebuilds a report from the fields that cannot hold a record or a token: where the code failed,
 * and on what. An error's message can quote anything, so it never leaves.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
