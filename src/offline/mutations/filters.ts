export const filterMutations = {};
