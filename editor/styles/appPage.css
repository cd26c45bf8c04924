/* The app shrinks the WebView to the space above the keyboard, where the toolbar then sits. */
.app-page .note {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.app-page .note-scroller {
  flex: 1;
  overflow-y: auto;
}

.app-page article {
  min-height: 100%;
  padding: 16px 16px 0;
}

.app-page .note:not(.read-only) .note-controls {
  display: flex;
  flex-direction: column-reverse;
  order: 1;
}
