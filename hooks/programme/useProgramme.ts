import { systemApi } from '../../domain/api/system';
import { DEFAULT_PROGRAMME_ZONE, MINUTE_MS } from '../../domain/common/time';
import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { useResource } from '../data/useResource';

const UNTIL_KNOWN = { isDemo: false, timeZone: DEFAULT_PROGRAMME_ZONE, limits: DEFAULT_LIMITS };

export const useProgramme = () => useResource(systemApi.programme, {}, { freshForMs: 5 * MINUTE_MS }).data ?? UNTIL_KNOWN;

export const useLimits = () => useProgramme().limits;
