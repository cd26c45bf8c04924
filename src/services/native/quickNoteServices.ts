export const nativeQuickNoteServices = {};
