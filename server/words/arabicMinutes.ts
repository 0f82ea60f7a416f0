/** From three to ten, the noun is in the plural. */
export const arabicMinutes = (count: number): string =>
  `${count} ${new Intl.PluralRules('ar').select(count) === 'few' ? 'دقائق' : 'دقيقة'}`;
