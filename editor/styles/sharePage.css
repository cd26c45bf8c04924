.share-page {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}

.share-page > header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 56px;
  padding: 0 max(16px, calc(50% - 400px));
  background: var(--chrome);
}

.logo {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo-check {
  stroke: var(--check);
}

.logo-dot {
  fill: var(--dot);
}

.logo-ring {
  stroke: var(--ring);
}

.logo-lines {
  stroke: var(--text);
}

.share-page > header .logo {
  width: 26px;
}

.wordmark {
  font-weight: 600;
  letter-spacing: 5px;
}

.save-status {
  margin: 0 0 0 auto;
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

.share-page main {
  flex: 1;
}

/* Mobile browsers do not shrink the page for the keyboard, so the toolbar is at the top. */
.share-page .note-controls {
  position: sticky;
  top: 0;
  z-index: 1;
  border-block: 1px solid var(--border);
}

.share-page .toolbar {
  padding-inline: max(0px, calc(50% - 410px));
}

.share-page .link-bar {
  position: absolute;
  inset: 100% 0 auto;
  max-width: 800px;
  margin: 0 auto;
}

.share-page .notice {
  padding-inline: max(16px, calc(50% - 400px));
}

.share-page .notice-error {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
}

.share-page article {
  max-width: 800px;
  min-height: 60vh;
  margin: 0 auto;
  padding: 20px 16px 0;
}

.share-page > footer {
  padding: 24px 16px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
  text-align: center;
}

.page-message {
  max-width: 400px;
  margin: 18vh auto 0;
  padding: 0 24px;
  text-align: center;
}

.page-message .logo {
  width: 72px;
}

.page-message h1 {
  margin: 20px 0 8px;
  font-size: 1.375rem;
}

.page-message p {
  margin: 0;
  color: var(--textSecondary);
}

@media (min-width: 840px) {
  .share-page article {
    margin-top: 32px;
    padding: 44px 56px 0;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
  }

  .share-page .note-title {
    font-size: 2.25rem;
  }
}

@media print {
  .share-page :is(header, footer, .note-controls, .notice) {
    display: none;
  }

  .share-page {
    --text: black;
    --textSecondary: black;
  }
}
