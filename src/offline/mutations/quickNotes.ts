export const quickNoteMutations = {};
