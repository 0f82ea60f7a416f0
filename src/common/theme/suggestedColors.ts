export const SUGGESTED_COLORS = {
  blue: '#005EB8',
  teal: '#0B7A75',
  green: '#2E7D32',
  amber: '#B26A00',
  red: '#B3261E',
  berry: '#AE2573',
  violet: '#6240B5',
  slate: '#425563',
} as const;
