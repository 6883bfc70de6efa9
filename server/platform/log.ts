import { type DestinationStream, type Level, type Logger, pino } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: LoggedError;
}

/** Errors from queries and mail servers quote the values they were given, so only their kind and origin are logged. */
function withoutValues(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValues = 'params' in error || 'response' in error || 'issues' in error;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesValues ? undefined : error.message,
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : withoutValues(error.cause),
  };
}

export const createLog = (level: Level | 'silent', destination: DestinationStream = process.stderr): Logger =>
  pino({ level, serializers: { err: withoutValues } }, destination);
