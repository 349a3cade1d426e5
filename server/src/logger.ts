import pino, {type DestinationStream, type Logger} from 'pino';

/** Drops the message and every other property: they can quote user input. */
function serializeError(error: Error & {code?: unknown}): object {
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm);
  return {
    type: error.name,
    code: error.code,
    frames: frames?.map(frame => frame.trim()),
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  destination: DestinationStream = pino.destination({sync: false}),
): Logger {
  return pino({base: null, serializers: {error: serializeError}}, destination);
}
