export function startReadingAt(heading: HTMLElement | null): void {
  // A field that took focus by itself keeps it.
  if (!heading || heading.closest('main, dialog')?.querySelector(':focus')) return;
  heading.tabIndex = -1;
  heading.focus({preventScroll: true});
}
