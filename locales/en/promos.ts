export const promos = {};
