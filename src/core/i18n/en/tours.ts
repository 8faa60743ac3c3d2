export const tours = {};
