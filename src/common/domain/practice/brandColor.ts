export const DEFAULT_BRAND_COLOR = '#00668C';
