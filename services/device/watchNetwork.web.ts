/** In Chromium, NetInfo listens only to the connection's type, and misses these events. */
export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
