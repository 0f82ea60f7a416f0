export const deviceLanguages = (): string[] => [...navigator.languages];
