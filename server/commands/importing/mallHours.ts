import { TIME_ZONES } from '../../../domain/common/time';
import type { Hours } from '../../../domain/malls/tenant';
import { EVERY_DAY } from './dayCells';
import { rulesIn, ZONE } from './hoursCells';
import type { MallFile } from './mallFile';
import { Problem, quoted, refuse } from './problems';
import { readHours } from './tenantHours';
import { WordMap } from './WordMap';

function weekOf(text: string, zoneLabel: string): Hours {
  if (text.match(ZONE)?.some(zone => zone.toUpperCase() !== zoneLabel)) throw new Problem(`the mall's time zone is ${zoneLabel}`);
  const week = rulesIn(text) && readHours({ [`hours ${EVERY_DAY}`]: text }, new WordMap());
  if (!week) throw new Problem('expected hours such as "10:00-22:00" or "Mon-Fri 10:00-22:00, Sat-Sun 09:00-23:00"');
  if (week.unstatedDays.length > 0) throw new Problem(`add the hours of ${week.unstatedDays.join(', ')}, or "closed"`);
  return week.hours;
}

/** A mall's hours are written as a tenant's are. Nothing when the file leaves them as they are. */
export function readMallHours({ hours, timeZone }: MallFile): Hours | undefined {
  if (hours == null) return hours === null ? {} : undefined;
  try {
    return weekOf(hours, TIME_ZONES[timeZone].label);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return refuse([`hours ${quoted(hours)}: ${error.message}`]);
  }
}
