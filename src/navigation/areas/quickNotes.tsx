export type QuickNoteRoutes = { QuickNoteEditor: { projectId: string; noteId: string } };

export const quickNoteScreens = <></>;

export const quickNoteLinks = {};
