export const previewQuickNoteServices = {};
