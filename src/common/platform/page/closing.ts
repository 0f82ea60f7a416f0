/** Has the browser ask before its tab is closed or reloaded, until the returned function is called. An app is never asked. */
export const askBeforeClosing = (): (() => void) => () => {};
