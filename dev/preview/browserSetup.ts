import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

function addStyles(css: string): void {
  const element = document.createElement('style');
  element.textContent = css;
  document.head.append(element);
}

const MAX_TAP_DISTANCE_PX = 12;

/** On a phone, a swipe cancels the press under it. A mouse drag would end in a click. */
function cancelClicksAfterDrags(): void {
  let pressX = 0;
  window.addEventListener('pointerdown', (event) => (pressX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard or a script has `detail` 0, and no position.
      const isDrag = event.detail > 0 && Math.abs(event.clientX - pressX) > MAX_TAP_DISTANCE_PX;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}

/** Makes the browser behave like a phone where react-native-web does not. */
export function setUpBrowser(): void {
  // @gorhom/bottom-sheet calls this on blur, and react-native-web has only its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // Focusing an input in a sheet that is still sliding in would scroll the sheet's container.
  const focusElement = HTMLElement.prototype.focus;
  HTMLElement.prototype.focus = function focus(options) {
    focusElement.call(this, this.closest('[role=dialog]') ? { preventScroll: true } : options);
  };
  cancelClicksAfterDrags();
  // A page cannot detect a screen reader, move its focus or make it speak.
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: () => Promise.resolve(false),
    sendAccessibilityEvent: () => {},
    announceForAccessibilityWithOptions: () => {},
  });
  // A page cannot override the browser's color scheme.
  Object.assign(Appearance, { setColorScheme: () => {} });
  addStyles('input:focus, textarea:focus { outline: none } textarea { field-sizing: content }');
  // The closed project menu lies beside the screen, and would let the page scroll sideways.
  addStyles('#root { overflow-x: clip }');
}

/**
 * Simulates a notch and a home indicator. react-native-safe-area-context reads the insets from
 * the padding of an element whose inline style uses `env(safe-area-inset-*)`.
 */
export function simulateSafeArea(): void {
  addStyles('[style*="safe-area-inset"] { padding: 47px 0 34px !important }');
}
