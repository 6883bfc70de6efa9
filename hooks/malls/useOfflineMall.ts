import { useEffect } from 'react';
import { onForeground, onReconnect } from '../../services/device/connectivity';
import { keepMallOffline } from '../../services/directory/keepMallOffline';
import { appRelease } from '../../services/offline/appRelease';
import { useChosenMall } from './useMall';

/** Lets the first screen have the connection to itself. */
const START_DELAY_MS = 800;

/** Keeps the chosen mall readable offline, along with the web app itself. */
export function useOfflineMall(codeLoaders: (() => Promise<unknown>)[]): void {
  const mall = useChosenMall();
  useEffect(() => {
    if (!mall) return;
    const keep = () => void Promise.allSettled([keepMallOffline(mall), appRelease.keep(), ...codeLoaders.map(load => load())]);
    const timer = setTimeout(keep, START_DELAY_MS);
    const stops = [() => clearTimeout(timer), onReconnect(keep), onForeground(keep)];
    return () => stops.forEach(stop => stop());
  }, [mall, codeLoaders]);
}
