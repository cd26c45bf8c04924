export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Creates a button that leaves the focus, and so the keyboard and the selection, where they are. */
export function createButton(label: Node | string, onClick: () => void): HTMLButtonElement {
  return createElement(
    'button',
    { type: 'button', onclick: onClick, onmousedown: (event) => event.preventDefault() },
    [label],
  );
}

export function getElement(selector: string): HTMLElement {
  const element = document.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
}

/** Parses `html` into a template, whose content runs no script and loads no image. */
export function parseInertHtml(html: string): HTMLTemplateElement {
  return createElement('template', { innerHTML: html });
}

/** Skips an assignment of the same `text`, which a screen reader would announce again. */
export function setLiveText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}
