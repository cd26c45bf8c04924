export type QuickNoteServices = object;
