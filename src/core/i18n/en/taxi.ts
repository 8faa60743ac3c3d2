export const taxi = {};
