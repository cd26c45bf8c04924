import { QuickNoteEditorScreen } from '../../views/quickNotes/QuickNoteEditorScreen';
import { QuickNoteHistoryScreen } from '../../views/quickNotes/QuickNoteHistoryScreen';
import { QuickNoteVersionScreen } from '../../views/quickNotes/QuickNoteVersionScreen';
import { Stack } from '../Stack';

type NoteParams = { projectId: string; noteId: string };

export type QuickNoteRoutes = {
  QuickNoteEditor: NoteParams & { isNew?: boolean };
  QuickNoteHistory: NoteParams;
  QuickNoteVersion: NoteParams & { version: number; savedAt: string };
};

export const quickNoteScreens = (
  <>
    <Stack.Screen
      name="QuickNoteEditor"
      component={QuickNoteEditorScreen}
      // A link to another note must not hand this screen's draft to it.
      getId={({ params }) => params.noteId}
    />
    <Stack.Screen name="QuickNoteHistory" component={QuickNoteHistoryScreen} />
    <Stack.Screen name="QuickNoteVersion" component={QuickNoteVersionScreen} />
  </>
);

export const quickNoteLinks = { QuickNoteEditor: 'projects/:projectId/quick-notes/:noteId' };
