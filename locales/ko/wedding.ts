export const wedding = {};
