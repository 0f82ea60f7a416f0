// The navigator may write the fragment twice.
export const pageFragment = (): string => location.hash.split('#')[1] ?? '';

// Another personal link in the same tab differs only in its fragment, which neither loads a page nor reaches the navigator.
window.addEventListener('hashchange', ({oldURL, newURL}) => {
  if (!newURL.includes('/link#') || oldURL.split('#')[0] !== newURL.split('#')[0]) return;
  history.replaceState(null, '', newURL);
  location.reload();
});
