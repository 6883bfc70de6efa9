import { consoleTransport, logger } from 'react-native-logs';

/** Stays on the device. Never log a token or a member's details. */
export const log = logger.createLogger({
  severity: process.env.NODE_ENV === 'development' ? 'debug' : 'warn',
  transport: consoleTransport,
});
