const HEADING_PATH = 'M4 6v12M12 6v12M4 12h8';
const LIST_LINES_PATH = 'M10 6h10M10 12h10M10 18h10';
const INDENT_LINES_PATH = 'M4 5h16M12 12h8M4 19h16';

/** Stroke paths on a 24 by 24 grid. */
const iconPaths = {
  undo: 'M8 5 4 9l4 4M4 9h10.5a5 5 0 0 1 0 10H10',
  redo: 'm16 5 4 4-4 4M20 9H9.5a5 5 0 0 0 0 10H14',
  bold: 'M7 12h6.5a3.5 3.5 0 0 1 0 7H7V5h5.5a3.5 3.5 0 0 1 0 7',
  italic: 'M10 5h8M6 19h8M14 5l-4 14',
  underline: 'M7 4v7a5 5 0 0 0 10 0V4M5 20h14',
  strike: 'M4 12h16M16.5 7c-1-3-9-3-9 1.2 0 1.2.8 2 2 2.6M7 16.5c1 3.8 10 3.6 10-.7',
  heading: `${HEADING_PATH}m4 0 3-2v8`,
  subheading: `${HEADING_PATH}m4 0c0-2.5 4.5-2.5 4.5.3 0 2-4.5 3.2-4.5 5.7h4.8`,
  bulletList: `${LIST_LINES_PATH}M4.5 6h.5M4.5 12h.5M4.5 18h.5`,
  orderedList: `${LIST_LINES_PATH}M4 5.5 5.5 4.5V10M3.5 15c0-1.6 3-1.6 3 .2 0 1.2-3 2-3 3.8h3.2`,
  taskList: 'm3.5 7 2 2L9 5M3.5 17l2 2L9 15M13 7h7M13 17h7',
  link: 'M9.5 7H7a5 5 0 0 0 0 10h2.5M14.5 7H17a5 5 0 0 1 0 10h-2.5M8 12h8',
  blockquote: 'M5 5v14M10 7h10M10 12h10M10 17h6',
  code: 'm8 7-5 5 5 5M16 7l5 5-5 5',
  codeBlock:
    'M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2m2 5 3 3-3 3m5 0h3',
  indent: `${INDENT_LINES_PATH}M4 9l3.5 3L4 15`,
  outdent: `${INDENT_LINES_PATH}M7.5 9 4 12l3.5 3`,
};

export type IconName = keyof typeof iconPaths;

export function createIcon(name: IconName): SVGElement {
  const namespace = 'http://www.w3.org/2000/svg';
  const path = document.createElementNS(namespace, 'path');
  path.setAttribute('d', iconPaths[name]);
  const icon = document.createElementNS(namespace, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.ariaHidden = 'true';
  icon.append(path);
  return icon;
}
