export const pro = {};
