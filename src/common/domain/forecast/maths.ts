export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** The lower of two middles, so that the median of whole numbers is whole. */
export const median = (values: readonly number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

// Tukey's lambda distribution at 0.14 is the normal one to within about 1%, and has a closed form.
export const normalQuantile = (share: number): number => 4.91 * (share ** 0.14 - (1 - share) ** 0.14);

/** The share of a normal distribution above `z`, by a logistic fit that is good to 0.0002. */
export const normalTail = (z: number): number => 1 / (1 + Math.exp(1.5976 * z + 0.070566 * z ** 3));
