/* The color variables come from src/theme/colors.ts, through scripts/buildEditor.ts. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  caret-color: var(--accent);
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  background: var(--pressed);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

::placeholder {
  color: var(--textSecondary);
  opacity: 1;
}
