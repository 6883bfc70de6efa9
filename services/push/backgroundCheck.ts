import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { checkFollowedEvents } from '../events/followedEvents';
import { restore } from '../restore';
import { checkInbox, showInTray } from './feed';
import { localGateway } from './localGateway';

const TASK = 'check-inbox';
/** Android's shortest. Both systems take it as a lower bound. */
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads, since the system may start it with no screen.
defineTask(TASK, async () => {
  await restore();
  const showing: Promise<void>[] = [];
  const stop = localGateway.onReceive(push => showing.push(showInTray(push)));
  await Promise.all([checkInbox(), checkFollowedEvents()]);
  stop();
  await Promise.all(showing);
  return BackgroundTaskResult.Success;
});

/** The system suspends a hidden app, so this check is all that it has. */
export const RUNS_WHILE_HIDDEN: boolean = false;

export const keepCheckingInBackground = () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
