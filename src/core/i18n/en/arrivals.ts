export const arrivals = {};
