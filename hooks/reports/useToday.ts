import { todayApi } from '../../domain/api/reports';
import { MINUTE_MS } from '../../domain/common/time';
import { useResource } from '../data/useResource';

export const useToday = () => useResource(todayApi.get, { query: {} }, { isStored: false, pollMs: MINUTE_MS });
