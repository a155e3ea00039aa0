import { pino, type DestinationStream, type Logger } from 'pino';

/** pg and axios errors carry row values and request bodies in extra properties, so only these are logged. */
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
