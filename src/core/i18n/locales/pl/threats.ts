export const threats = {};
