/** Reports the present state, then each change. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  report();
  return () => watching.abort();
}
