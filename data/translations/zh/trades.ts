export const trades = {};
