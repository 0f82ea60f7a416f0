/** Only a browser has a title for its tab and its history. */
export const usePageTitle: (title: string) => void = () => {};
