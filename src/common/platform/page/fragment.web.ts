export const pageFragment = (): string => location.hash.slice(1);
