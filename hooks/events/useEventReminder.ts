import { useState } from 'react';
import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';
import { addReminder } from '../../services/events/addReminder';
import type { ReminderOutcome } from '../../services/events/reminder';
import { log } from '../../utils/log';

export function useEventReminder() {
  const [state, setState] = useState<ReminderOutcome | 'pending' | 'failed' | null>(null);
  async function add(event: MallEvent, mall: Mall) {
    setState('pending');
    try {
      setState(await addReminder(event, mall));
    } catch (error) {
      log.warn('The reminder could not be added', error);
      setState('failed');
    }
  }
  return { add, state };
}
