/** What follows the `#` in the page's address. A phone gets it as part of the link that opened the app. */
export const pageFragment = (): string => '';
