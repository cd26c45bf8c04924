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
