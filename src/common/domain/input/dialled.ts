/** The (0) in "+49 (0)40" is not dialled. */
export const dialled = (number: string): string =>
  number.replace(/^\(?(\+\d+)\)?\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
