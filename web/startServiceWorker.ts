/** A browser may refuse it, as in a private window; the page then works online only. */
export async function startServiceWorker(): Promise<void> {
  const workers = navigator.serviceWorker;
  await workers.register('/serviceWorker.js');
  if (workers.controller) return;
  const {active} = await workers.ready;
  new PerformanceObserver(loaded => {
    const assets = loaded
      .getEntries()
      .map(({name}) => name)
      .filter(url => url.includes('/assets/'));
    if (assets.length > 0) active?.postMessage(assets);
  }).observe({type: 'resource', buffered: true});
}
