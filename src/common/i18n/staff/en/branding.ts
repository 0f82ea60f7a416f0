export const branding = {};
