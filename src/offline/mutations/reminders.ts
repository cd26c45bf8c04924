export const reminderMutations = {};
