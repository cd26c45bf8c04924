article {
  display: flex;
  flex-direction: column;
  overflow-wrap: anywhere;
}

.note-title {
  position: relative;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.22;
  letter-spacing: -0.02em;
}

.note-title h1,
.note-title textarea {
  margin: 0;
  padding: 4px 0 12px;
  font: inherit;
  letter-spacing: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.note-title textarea {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  outline: none;
  overflow: hidden;
  resize: none;
}

.note:not(.read-only) .note-title h1 {
  visibility: hidden;
}

.read-only .note-title textarea {
  display: none;
}

.note-content {
  position: relative;
  flex: 1;
  padding-bottom: 48px;
  outline: none;
  white-space: pre-wrap;
  font-variant-ligatures: none;
}

.note-content :is(p, ul, ol, pre, blockquote) {
  margin: 0 0 0.625em;
}

.note-content p {
  min-height: 1.55em;
}

.note-content :is(h1, h2, h3) {
  margin: 1.1em 0 0.35em;
  font-weight: 650;
  line-height: 1.3;
}

.note-content > :first-child {
  margin-top: 0;
}

.note-content h1 {
  font-size: 1.375rem;
}

.note-content h2 {
  font-size: 1.125rem;
}

.note-content h3 {
  font-size: 1rem;
}

.note-content :is(ul, ol) {
  padding-inline-start: 1.5em;
}

.note-content li :is(p, ul, ol) {
  margin-bottom: 0.2em;
}

.note-content ::marker {
  color: var(--textSecondary);
}

.note-content a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}

.note-content blockquote {
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--accent);
  color: var(--textSecondary);
}

.note-content code {
  padding: 0.12em 0.35em;
  border-radius: 4px;
  background: var(--pressed);
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.875em;
}

.note-content pre {
  padding: 12px;
  border-radius: 8px;
  background: var(--pressed);
  white-space: pre-wrap;
}

.note-content pre code {
  padding: 0;
  background: none;
}

.note-content hr {
  margin: 1.25em 0;
  border: 0;
  border-top: 1px solid var(--border);
}

.note-content ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

/* The box is drawn on the entry, so that it also appears without JavaScript. */
.note-content li[data-checked] {
  position: relative;
  min-height: 44px;
  padding: 10px 0 0 32px;
}

.note-content li[data-checked]::before {
  content: '';
  position: absolute;
  top: calc(10px + 0.775rem - 11px);
  left: 0;
  box-sizing: border-box;
  width: 22px;
  height: 22px;
  border: 2px solid var(--textSecondary);
  border-radius: 6px;
}

.note-content li[data-checked='true']::before {
  content: '✓';
  border-color: var(--success);
  background: var(--success);
  color: var(--chrome);
  font-size: 14px;
  font-weight: 700;
  line-height: 18px;
  text-align: center;
}

.note-content li[data-checked='true'] > p,
.note-content li[data-checked='true'] > div > p {
  color: var(--textSecondary);
  text-decoration: line-through;
}

.note-content li[data-checked] input {
  position: absolute;
  top: calc(10px + 0.775rem - 22px);
  left: -14px;
  width: 44px;
  height: 44px;
  margin: 0;
  border-radius: 8px;
  appearance: none;
  cursor: pointer;
}

.note-content [data-conflict] {
  padding: 6px 10px;
  border-inline-start: 3px solid var(--warning);
  border-radius: 0 8px 8px 0;
  background: var(--pressed);
}

.note-content [data-conflict]::before {
  content: 'Changed at the same time';
  display: block;
  color: var(--warning);
  font:
    600 0.75rem/1.6 Inter,
    system-ui,
    sans-serif;
}

.note-content .is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  float: inline-start;
  height: 0;
  color: var(--textSecondary);
  pointer-events: none;
}

.note-content .ProseMirror-selectednode {
  outline: 2px solid var(--accent);
}

.ProseMirror-hideselection {
  caret-color: transparent;
}

.ProseMirror-focused .ProseMirror-gapcursor {
  position: absolute;
  width: 20px;
  border-top: 2px solid var(--accent);
}
