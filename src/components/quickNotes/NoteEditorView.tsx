import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { QuickNoteContent } from '../../api/schema.gen';
import { editorPageHtml } from '../../assets/editorPage.gen';
import type { NoteDraft } from '../../hooks/quickNotes/useNoteDraft';
import type { HtmlViewHandle } from '../../services/quickNoteServices';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { openLink } from '../../utils/openLink';
import type { EditorMessage, HostMessage } from '../../utils/quickNotes/editorProtocol';
import { isAllowedLinkUrl } from '../../utils/quickNotes/linkUrls';
import { NoteSkeleton } from './NoteSkeleton';

export interface NoteEditorHandle {
  /** Closes the keyboard, which `Keyboard.dismiss` cannot do for a WebView. */
  blur(): void;
}

interface NoteEditorViewProps {
  content: QuickNoteContent;
  isEditable?: boolean;
  autoFocus?: boolean;
  draft?: NoteDraft;
  ref?: Ref<NoteEditorHandle>;
}

function postMessage(view: HtmlViewHandle | null, message: HostMessage): void {
  view?.postMessage(JSON.stringify(message));
}

function openAllowedLink(url: string): void {
  if (isAllowedLinkUrl(url)) openLink(url);
}

/** Hosts the editor page, and keeps it showing `content`. */
export function NoteEditorView({
  content: { title, contentHtml },
  isEditable = false,
  autoFocus = false,
  draft,
  ref,
}: NoteEditorViewProps) {
  const { HtmlView } = useServices();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const view = useRef<HtmlViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const editCount = draft?.queuedEditCount ?? 0;

  useImperativeHandle(ref, () => ({ blur: () => postMessage(view.current, { type: 'blur' }) }));

  useEffect(() => {
    if (loadCount === 0) return;
    const colorScheme = isDark ? 'dark' : 'light';
    postMessage(view.current, { type: 'configure', isEditable, colorScheme, fontScale });
  }, [loadCount, isEditable, isDark, fontScale]);

  useEffect(() => {
    if (loadCount === 0) return;
    postMessage(view.current, { type: 'showContent', content: { title, contentHtml }, editCount });
  }, [loadCount, title, contentHtml, editCount]);

  useEffect(() => {
    if (loadCount !== 1 || !autoFocus) return;
    view.current?.requestFocus();
    postMessage(view.current, { type: 'focusTitle' });
  }, [loadCount, autoFocus]);

  function handleMessage(data: string): void {
    const message: EditorMessage = JSON.parse(data);
    if (message.type === 'edit') draft?.addEdit(message.edit, message.editCount);
    if (message.type === 'openLink') openAllowedLink(message.url);
    if (message.type === 'ready') {
      // A page that the system restarted gets the draft back.
      const state = draft?.getState();
      const content = state?.content ?? { title, contentHtml };
      postMessage(view.current, { type: 'showContent', content, editCount: state?.editCount ?? 0 });
      setLoadCount((count) => count + 1);
    }
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <HtmlView ref={view} html={editorPageHtml} label="Note editor" onMessage={handleMessage} />
      {loadCount === 0 && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <NoteSkeleton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
