import { todayApi } from '../../domain/api/reports';
import { MINUTE_MS } from '../../domain/common/time';
import { useResource } from '../data/useResource';

/** Time alone makes a claim overdue, and turns the day. */
const BY_THE_CLOCK_MS = 10 * MINUTE_MS;

export const useToday = () => useResource(todayApi.get, { query: {} }, { isStored: false, follows: 'today', pollMs: BY_THE_CLOCK_MS });
