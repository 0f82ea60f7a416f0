/** A browser remembers a script that failed to load, such as one that an update has replaced, until the page reloads. */
export const reloadPage = (): void => location.reload();
