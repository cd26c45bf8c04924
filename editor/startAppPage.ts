import type { EditorMessage, HostMessage } from '../src/utils/quickNotes/editorProtocol';
import { NoteEditor } from './NoteEditor';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

function postMessage(message: EditorMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Runs the editor inside the app's WebView. */
export function startAppPage(): void {
  let editCount = 0;
  const editor = new NoteEditor({
    onEdit: (edit) => {
      editCount += 1;
      postMessage({ type: 'edit', edit, editCount });
    },
    onOpenLink: (url) => postMessage({ type: 'openLink', url }),
  });

  function handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'configure':
        document.documentElement.dataset.theme = message.colorScheme;
        document.documentElement.style.fontSize = `${message.fontScale * 100}%`;
        editor.setEditable(message.isEditable);
        break;
      case 'showContent':
        if (!editor.element.isConnected) {
          editCount = message.editCount;
          document.body.append(editor.element);
        }
        if (message.editCount === editCount) editor.showContent(message.content);
        break;
      case 'focusTitle':
        editor.focusTitle();
        break;
      case 'blur':
        if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
        break;
    }
  }

  // Android dispatches the event on the document without bubbling, so it must be captured.
  window.addEventListener('message', (event) => handleMessage(JSON.parse(event.data)), true);
  window.addEventListener('resize', () => editor.scrollToCaret());
  postMessage({ type: 'ready' });
}
