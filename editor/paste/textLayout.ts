/** Elements that start a line in a browser, but that ProseMirror parses as inline. */
const BLOCK_SELECTOR = 'caption, center, details, dt, legend, main, nav, summary, td, th';
const PLAIN_CHARACTERS = '0123456789+-−';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';

/** Keeps apart the text that only the source's layout separates. */
export function separateBoxes(root: Element): void {
  for (const element of root.querySelectorAll<HTMLElement>(`${BLOCK_SELECTOR}, [style]`)) {
    const { display } = element.style;
    if (/flex|grid/.test(display)) {
      for (const child of element.children) child.after(' ');
    }
    if (element.matches(BLOCK_SELECTOR) || (element.matches('a, span') && display === 'block')) {
      const block = root.ownerDocument.createElement('div');
      block.append(...element.childNodes);
      element.append(block);
    }
  }
}

/** A note has no superscript format, and without one 10² would read as 102. */
export function convertSuperscripts(root: Element): void {
  for (const element of root.querySelectorAll<HTMLElement>('sup, [style]')) {
    const isSuperscript = element.tagName === 'SUP' || element.style.verticalAlign === 'super';
    if (!isSuperscript || !/^[+−-]?\d+$/.test(element.textContent)) continue;
    element.textContent = [...element.textContent]
      .map((character) => SUPERSCRIPT_CHARACTERS[PLAIN_CHARACTERS.indexOf(character)])
      .join('');
  }
}
