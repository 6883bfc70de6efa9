import type { InLanguages } from '../../domain/common/language';
import { type Instant, TIME_ZONES, type TimeZone, wallClock } from '../../domain/common/time';
import type { StaffRole } from '../../domain/members/permissions';
import type { Tier } from '../../domain/points/tiers';
import { common as en } from '../en/common';
import { FORMATS } from '../format';
import { common as id } from '../id/common';

export { FORMATS };

export const TIER_NAMES: InLanguages<Record<Tier, string>> = { en: en.tier, id: id.tier };
export const ROLE_NAMES: InLanguages<Record<StaffRole, string>> = { en: en.staffRole, id: id.staffRole };

/** Both languages read the day first. */
export const writtenTime = (instant: Instant, zone: TimeZone) =>
  `${wallClock(instant, zone).format('DD/MM/YYYY HH:mm')} ${TIME_ZONES[zone].label}`;

export const pointsInEnglish = (points: number) => `${FORMATS.en.count(points)} ${points === 1 ? 'point' : 'points'}`;
