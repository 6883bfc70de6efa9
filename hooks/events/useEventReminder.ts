import { useState } from 'react';
import type { MallEvent } from '../../domain/events/event';
import type { Mall } from '../../domain/malls/mall';
import { addReminder } from '../../services/events/addReminder';
import { checkFollowedEvents, followEvent } from '../../services/events/followedEvents';
import type { ReminderOutcome } from '../../services/events/reminder';
import { keepCheckingInBackground } from '../../services/push/backgroundCheck';
import { log } from '../../utils/log';

const ADDED: ReminderOutcome[] = ['saved', 'scheduled', 'muted', 'downloaded'];

async function follow(event: MallEvent, rings: boolean) {
  await followEvent(event, rings);
  await Promise.all([checkFollowedEvents(), keepCheckingInBackground()]);
}

export function useEventReminder() {
  const [state, setState] = useState<ReminderOutcome | 'pending' | 'failed' | null>(null);
  async function add(event: MallEvent, mall: Mall) {
    setState('pending');
    try {
      const outcome = await addReminder(event, mall);
      setState(outcome);
      if (ADDED.includes(outcome)) follow(event, outcome === 'scheduled').catch(error => log.warn('The event is not followed', error));
    } catch (error) {
      log.warn('The reminder could not be added', error);
      setState('failed');
    }
  }
  return { add, state };
}
