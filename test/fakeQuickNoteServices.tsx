import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';

/** Speaks the editor page's protocol, and shows the note's HTML in a plain text field. */
function FakeEditorPage({ onMessage, ref }) {
  const [content, setContent] = useState(undefined);
  const [isEditable, setIsEditable] = useState(false);
  const editCount = useRef(undefined);

  useImperativeHandle(ref, () => ({
    postMessage(data) {
      const message = JSON.parse(data);
      if (message.type === 'configure') setIsEditable(message.isEditable);
      if (message.type !== 'showContent') return;
      editCount.current ??= message.editCount;
      if (message.editCount === editCount.current) setContent(message.content);
    },
    requestFocus() {},
  }));

  const postReady = useEffectEvent(() => onMessage(JSON.stringify({ type: 'ready' })));
  useEffect(() => postReady(), []);

  function postEdit(contentHtml) {
    const edit = { base: content, content: { ...content, contentHtml } };
    editCount.current += 1;
    setContent(edit.content);
    onMessage(JSON.stringify({ type: 'edit', edit, editCount: editCount.current }));
  }

  return (
    content && (
      <TextInput
        aria-label="Note text"
        editable={isEditable}
        value={content.contentHtml}
        onChangeText={postEdit}
      />
    )
  );
}

export function createFakeQuickNoteServices() {
  return {
    HtmlView: FakeEditorPage,
    shareLink: jest.fn(async () => {}),
    shareHtmlFile: jest.fn(async () => {}),
  };
}
