export const mileage = {};
