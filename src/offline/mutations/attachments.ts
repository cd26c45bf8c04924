export const attachmentMutations = {};
