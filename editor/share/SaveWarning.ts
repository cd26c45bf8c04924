import { createButton, createElement, setLiveText } from '../dom';
import type { SaveState } from './describeSaveState';

/** Says why the visitor's changes are unsaved, and offers to copy or discard refused ones. */
export class SaveWarning {
  private readonly message = createElement('p');
  private readonly actions: HTMLElement;
  readonly element: HTMLElement;

  constructor(getText: () => string, onDiscard: () => void) {
    const copyButton = createButton('Copy text', async () => {
      await navigator.clipboard.writeText(getText());
      copyButton.textContent = 'Copied';
    });
    // A page served over plain HTTP has no clipboard access. Its text can still be selected.
    copyButton.hidden = !window.isSecureContext;
    const discardButton = createButton('Discard', () => {
      if (window.confirm('Discard your unsaved changes?')) onDiscard();
    });
    this.actions = createElement('div', {}, [copyButton, discardButton]);
    this.element = createElement('div', { className: 'notice notice-error', role: 'alert' }, [
      this.message,
      this.actions,
    ]);
  }

  show({ warning = '', isRefused }: SaveState): void {
    setLiveText(this.message, warning);
    this.actions.hidden = !isRefused;
    this.element.hidden = warning === '';
  }
}
