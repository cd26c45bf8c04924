export const commentMutations = {};
