import { createElement } from './dom';

/** The note's title: a heading when read-only, and a field that grows with its text otherwise. */
export class TitleField {
  private readonly heading = createElement('h1');
  private readonly input = createElement('textarea', {
    ariaLabel: 'Title',
    placeholder: 'Title',
    enterKeyHint: 'next',
    rows: 1,
  });
  readonly element = createElement('div', { className: 'note-title' }, [this.heading, this.input]);

  constructor(onChange: () => void, onSubmit: () => void) {
    this.input.addEventListener('input', () => {
      this.setValue(this.getValue().replaceAll('\n', ' '));
      onChange();
    });
    this.input.addEventListener('keydown', (event) => {
      if (event.key !== 'Enter' || event.isComposing) return;
      event.preventDefault();
      onSubmit();
    });
  }

  getValue(): string {
    return this.input.value;
  }

  setValue(title: string): void {
    if (title !== this.input.value) this.input.value = title;
    // While editing, the heading is invisible and gives the field its height.
    this.heading.textContent = title || 'Untitled note';
  }

  focus(): void {
    this.input.focus();
  }
}
