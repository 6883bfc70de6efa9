import { consoleTransport, logger } from 'react-native-logs';

/** Stays on the device. Never log a token or a member's details. */
export const log = logger.createLogger({ severity: __DEV__ ? 'debug' : 'warn', transport: consoleTransport });
