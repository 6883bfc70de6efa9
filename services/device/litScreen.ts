import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { log } from '../../utils/log';
import { brighten } from './brightness';

let holders = 0;
let dim: (() => Promise<void>) | null = null;
/** One change at a time, or full brightness could be taken for the level to go back to. */
let changing = Promise.resolve();

async function update(): Promise<void> {
  const isWanted = holders > 0 && AppState.currentState === 'active';
  if (isWanted && !dim) {
    dim = await brighten();
    await activateKeepAwakeAsync();
  } else if (!isWanted && dim) {
    const undo = dim;
    dim = null;
    await Promise.all([undo(), deactivateKeepAwake()]);
  }
}

function scheduleUpdate(): void {
  changing = changing.then(update).catch(error => log.info('The screen could not be lit or dimmed', error));
}

/** Keeps the screen bright and awake while the app is in front, until the returned function is called. */
export function keepScreenLit(): () => void {
  holders += 1;
  scheduleUpdate();
  const watch = AppState.addEventListener('change', scheduleUpdate);
  return () => {
    watch.remove();
    holders -= 1;
    scheduleUpdate();
  };
}
