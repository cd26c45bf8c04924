.note-controls {
  background: var(--chrome);
  /* The controls keep their size when the note's text is enlarged. */
  font-size: 16px;
}

.read-only .note-controls,
.read-only .conflict-notice {
  display: none;
}

.toolbar {
  display: flex;
  padding: 4px 0;
  overflow-x: auto;
  scrollbar-width: none;
}

.toolbar > div {
  display: flex;
  padding: 0 2px;
}

.toolbar > div + div {
  background: linear-gradient(var(--border), var(--border)) left / 1px 20px no-repeat;
}

.toolbar button {
  display: grid;
  padding: 0;
  place-items: center;
}

.toolbar button:disabled {
  opacity: 0.35;
  cursor: default;
}

.toolbar button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--chrome);
}

.toolbar svg {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.link-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 4px 4px 4px 8px;
  border-block: 1px solid var(--border);
  background: var(--chrome);
}

.link-bar button {
  color: var(--accent);
  font-size: 14px;
}

.link-bar input,
.link-bar .link-url {
  flex: 1 1 0;
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  text-align: start;
}

.link-bar input {
  background: var(--background);
}

.link-bar .link-url {
  overflow: hidden;
  font-weight: 400;
  text-decoration: underline;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.link-bar p {
  width: 100%;
  margin: 4px 12px;
  color: var(--danger);
  font-size: 13px;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  align-items: center;
  padding: 4px 4px 4px 16px;
  background: var(--warning);
  color: var(--chrome);
  font-size: 14px;
  font-weight: 500;
  line-height: 1.35;
}

.notice p {
  flex: 1 1 12em;
  margin: 4px 0;
}

.notice-error {
  padding-block: 8px;
  background: var(--danger);
}
