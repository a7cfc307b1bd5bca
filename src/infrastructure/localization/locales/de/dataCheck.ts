export const dataCheck = {};
