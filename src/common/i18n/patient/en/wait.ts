export const wait = {};
