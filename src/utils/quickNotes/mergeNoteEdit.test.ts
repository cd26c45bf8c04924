import { CONFLICT_ATTRIBUTE, listLeaves } from './blocks';
import { mergeNoteEdit, mergeNoteHtml } from './mergeNoteEdit';
import { extractPlainText, parseBlocks } from './noteHtml';

const createParagraph = (id, text) => `<p data-id="${id}">${text}</p>`;
const createParagraphs = (textsById) =>
  Object.entries(textsById)
    .map(([id, text]) => createParagraph(id, text))
    .join('');
const createList = (textsById) =>
  `<ul data-id="list">${Object.entries(textsById)
    .map(([id, text]) => `<li data-id="item-${id}">${createParagraph(id, text)}</li>`)
    .join('')}</ul>`;

/** Returns each paragraph's markup, with a leading ! if it is marked as a conflict. */
const listLines = (html) =>
  listLeaves(parseBlocks(html)).map(
    (leaf) => (leaf.attributes[CONFLICT_ATTRIBUTE] ? '!' : '') + leaf.inlineHtml,
  );

describe('mergeNoteHtml', () => {
  it.each([
    [
      'edits to adjacent paragraphs merge cleanly',
      [
        { a: 'A', b: 'B' },
        { a: 'A local', b: 'B' },
        { a: 'A', b: 'B remote' },
      ],
      ['A local', 'B remote'],
    ],
    [
      'two appends merge cleanly',
      [{ a: 'A' }, { a: 'A', l: 'local' }, { a: 'A', r: 'remote' }],
      ['A', 'remote', 'local'],
    ],
    [
      'an edit of the last paragraph merges with an append',
      [{ a: 'A' }, { a: 'A local' }, { a: 'A', r: 'remote' }],
      ['A local', 'remote'],
    ],
    [
      'typing on the same empty line is two appends',
      [{ a: '' }, { a: 'local' }, { a: 'remote' }],
      ['remote', 'local'],
    ],
    [
      'two edits of one paragraph are both kept and marked',
      [
        { a: 'A', b: 'B' },
        { a: 'A local', b: 'B' },
        { a: 'A remote', b: 'B' },
      ],
      ['!A remote', '!A local', 'B'],
    ],
    [
      'the same edit on both sides is no conflict',
      [{ a: 'A' }, { a: 'same', l: 'local' }, { a: 'same' }],
      ['same', 'local'],
    ],
    [
      'a deletion removes an unchanged paragraph',
      [{ a: 'A', b: 'B' }, { b: 'B' }, { a: 'A', b: 'B remote' }],
      ['B remote'],
    ],
    [
      'an edit survives a deletion, marked',
      [{ a: 'A', b: 'B' }, { a: 'A local', b: 'B' }, { b: 'B' }],
      ['!A local', 'B'],
    ],
    [
      'a moved paragraph takes the edit along',
      [
        { a: 'A', b: 'B', c: 'C' },
        { c: 'C', a: 'A', b: 'B' },
        { a: 'A', b: 'B', c: 'C remote' },
      ],
      ['C remote', 'A', 'B'],
    ],
  ])('%s', (_name, sides, expected) => {
    const [base, local, remote] = sides.map(createParagraphs);

    expect(listLines(mergeNoteHtml(base, local, remote))).toEqual(expected);
  });

  it('merges edits to different entries of one list', () => {
    const merged = mergeNoteHtml(
      createList({ a: 'A', b: 'B' }),
      createList({ a: 'A local', b: 'B' }),
      createList({ a: 'A', b: 'B remote', r: 'added' }),
    );

    expect(merged).toBe(createList({ a: 'A local', b: 'B remote', r: 'added' }));
  });

  it('applies an edit to a paragraph that the other side turned into a list', () => {
    const merged = mergeNoteHtml(
      createParagraphs({ a: 'A' }),
      createList({ a: 'A' }),
      createParagraphs({ a: 'A remote' }),
    );

    expect(merged).toBe(createList({ a: 'A remote' }));
  });

  it('combines ticking a checklist entry with an edit of its text', () => {
    const createChecklist = (isChecked, text) =>
      `<ul data-id="list" data-type="taskList"><li data-checked="${isChecked}" data-id="item">` +
      `${createParagraph('a', text)}</li></ul>`;

    const merged = mergeNoteHtml(
      createChecklist(false, 'Tent'),
      createChecklist(true, 'Tent'),
      createChecklist(false, 'Two tents'),
    );

    expect(merged).toBe(createChecklist(true, 'Two tents'));
  });

  it('keeps a bold list that was added while a stale editor typed', () => {
    const boldList = createList({ b: '<strong>Water</strong>' });

    const merged = mergeNoteHtml(
      createParagraphs({ a: 'Bring' }),
      createParagraphs({ a: 'Bring these' }),
      createParagraphs({ a: 'Bring' }) + boldList,
    );

    expect(merged).toBe(createParagraphs({ a: 'Bring these' }) + boldList);
  });

  it('does not take the server’s escaping for a change', () => {
    const merged = mergeNoteHtml(
      createParagraphs({ a: `It's "on"&nbsp;<br>` }),
      createParagraphs({ a: 'local' }),
      createParagraphs({ a: 'It&#39;s &#34;on&#34;\u00a0<br/>' }),
    );

    expect(listLines(merged)).toEqual(['local']);
  });

  it('merges content that was written without block IDs', () => {
    const merged = mergeNoteHtml(
      '<p>A</p><p>B</p>',
      '<p>A local</p><p>B</p>',
      '<p>A</p><p>B</p>loose text',
    );

    expect(listLines(merged)).toEqual(['A local', 'B', 'loose text']);
  });

  it('continues an edit in its conflict copy without a second conflict', () => {
    const [base, firstSave, secondSave, remote] = ['A', 'A l', 'A local', 'A remote'].map((text) =>
      createParagraphs({ a: text }),
    );
    const conflicted = mergeNoteHtml(base, firstSave, remote);

    const merged = mergeNoteHtml(firstSave, secondSave, conflicted);

    expect(listLines(merged)).toEqual(['!A remote', '!A local']);
  });

  it('keeps one conflict copy however many saves continue it', () => {
    const [base, ...saves] = ['A', 'A l', 'A lo', 'A loc', 'A local'].map((a) =>
      createParagraphs({ a }),
    );

    const merged = saves.reduce(
      (remote, save, index) => mergeNoteHtml(saves[index - 1] ?? base, save, remote),
      createParagraphs({ a: 'A remote' }),
    );

    expect(listLines(merged)).toEqual(['!A remote', '!A local']);
  });

  it('does not repeat a continued conflict when its save is merged twice', () => {
    const [base, firstSave, secondSave, remote] = ['A', 'A l', 'A local', 'A remote'].map((a) =>
      createParagraphs({ a }),
    );
    const continued = mergeNoteHtml(firstSave, secondSave, mergeNoteHtml(base, firstSave, remote));

    expect(mergeNoteHtml(firstSave, secondSave, continued)).toBe(continued);
  });

  it('keeps one copy of a paragraph that both sides moved into a different block', () => {
    const base = createParagraphs({ a: 'A' });

    const merged = mergeNoteHtml(
      base,
      createList({ a: 'A' }),
      `<blockquote data-id="quote">${base}</blockquote>`,
    );

    expect(listLines(merged)).toEqual(['A']);
  });

  it('does not repeat a conflict when the same save is merged twice', () => {
    const [base, local, remote] = ['A', 'local', 'remote'].map((a) => createParagraphs({ a }));
    const conflicted = mergeNoteHtml(base, local, remote);

    expect(mergeNoteHtml(base, local, conflicted)).toBe(conflicted);
  });
});

describe('mergeNoteEdit', () => {
  const base = { title: 'Plan', contentHtml: createParagraphs({ a: 'A' }) };

  it('keeps a remote rename when the edit changed only the text', () => {
    const content = { ...base, contentHtml: createParagraphs({ a: 'A local' }) };

    const merged = mergeNoteEdit({ base, content }, { ...base, title: 'Remote plan' });

    expect(merged).toEqual({ ...content, title: 'Remote plan' });
  });

  it('keeps the remote title as a marked paragraph when both renamed the note', () => {
    const content = { ...base, title: 'Local plan' };

    const merged = mergeNoteEdit({ base, content }, { ...base, title: 'Remote <plan>' });

    expect(merged.title).toBe('Local plan');
    expect(listLines(merged.contentHtml)).toEqual(['!Remote &lt;plan&gt;', 'A']);
  });

  it('continues a displaced title in its marked paragraph', () => {
    const remote = { ...base, title: 'Remote' };
    const conflicted = mergeNoteEdit({ base, content: { ...base, title: 'Local plan' } }, remote);

    const merged = mergeNoteEdit(
      { base: remote, content: { ...base, title: 'Remote plan' } },
      conflicted,
    );

    expect(merged.title).toBe('Local plan');
    expect(listLines(merged.contentHtml)).toEqual(['!Remote plan', 'A']);
  });
});

describe('extractPlainText', () => {
  it('returns one line per block and line break', () => {
    const html = '<h1>Tea &amp; <em>cake</em></h1><ul><li><p>one<br>two</p></li></ul>';

    expect(extractPlainText(html)).toBe('Tea & cake\none\ntwo');
  });
});
