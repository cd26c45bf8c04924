import fc from 'fast-check';

import { isContainer, listLeaves } from './blocks';
import { mergeNoteHtml } from './mergeNoteEdit';
import { createParagraph, extractPlainText, parseBlocks, serializeBlocks } from './noteHtml';

const runOptions = { seed: 20270301, numRuns: 500 };

const listSiblingArrays = (blocks) => [
  blocks,
  ...blocks.filter(isContainer).flatMap((block) => listSiblingArrays(block.children)),
];
const pickElement = (array, index) => array[index % array.length];

/** Each operation mutates `siblings` at `index`. `word` is unique, and doubles as a block ID. */
const operations = {
  insert: ({ siblings, index, word }) => siblings.splice(index, 0, createParagraph(word, word)),
  insertEmpty: ({ siblings, index, word }) => siblings.splice(index, 0, createParagraph('', word)),
  type: ({ leaf, word }) => leaf && (leaf.inlineHtml += ` <strong>${word}</strong>`),
  retype: ({ leaf, word }) => leaf && (leaf.inlineHtml = word),
  clear: ({ leaf }) => leaf && (leaf.inlineHtml = ''),
  convertToHeading: ({ leaf }) => leaf && (leaf.tag = 'h2'),
  remove: ({ siblings, index }) => siblings.splice(index, 1),
  wrap: ({ siblings, index, word }) => {
    const children = siblings.splice(index, 2);
    siblings.splice(index, 0, { id: word, tag: 'blockquote', attributes: {}, children });
  },
  unwrap: ({ siblings, index }) => {
    if (siblings[index]?.children) siblings.splice(index, 1, ...siblings[index].children);
  },
  move: ({ blocks, siblings, index, target }) => {
    const moved = siblings.splice(index, 1);
    const targetSiblings = pickElement(listSiblingArrays(blocks), target);
    targetSiblings.splice(target % (targetSiblings.length + 1), 0, ...moved);
  },
};

const createSteps = (names, maxLength) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(50), fc.nat(50), fc.nat(50)), { maxLength });

function applySteps(html, steps, author) {
  const blocks = parseBlocks(html);
  steps.forEach(([name, parentIndex, childIndex, target], stepIndex) => {
    const siblings = pickElement(listSiblingArrays(blocks), parentIndex);
    operations[name]({
      blocks,
      siblings,
      index: childIndex % (siblings.length + 1),
      leaf: pickElement(listLeaves(blocks), childIndex),
      target,
      word: `${author}${stepIndex}`,
    });
  });
  return serializeBlocks(blocks);
}

const editSteps = createSteps(Object.keys(operations), 8);
const concurrentEdits = fc
  .tuple(createSteps(['insert', 'type', 'wrap', 'insertEmpty'], 10), editSteps, editSteps)
  .map(([baseSteps, localSteps, remoteSteps]) => {
    const base = applySteps('', baseSteps, 'base');
    const local = applySteps(base, localSteps, 'local');
    const remote = applySteps(base, remoteSteps, 'remote');
    return { base, local, remote, merged: mergeNoteHtml(base, local, remote) };
  });

const listWords = (html) => extractPlainText(html).split(/\s+/).filter(Boolean);

describe('mergeNoteHtml on random concurrent edits', () => {
  it('never drops a word that either side typed', () => {
    fc.assert(
      fc.property(concurrentEdits, ({ local, remote, merged }) => {
        const typedWords = listWords(local + remote).filter((word) => !word.startsWith('base'));

        expect(listWords(merged)).toEqual(expect.arrayContaining(typedWords));
      }),
      runOptions,
    );
  });

  it('never drops a word that both sides kept', () => {
    fc.assert(
      fc.property(concurrentEdits, ({ local, remote, merged }) => {
        const retainedWords = listWords(local).filter((word) => listWords(remote).includes(word));

        expect(listWords(merged)).toEqual(expect.arrayContaining(retainedWords));
      }),
      runOptions,
    );
  });

  it('never repeats a word that either side typed', () => {
    fc.assert(
      fc.property(concurrentEdits, ({ merged }) => {
        const typedWords = listWords(merged).filter((word) => !word.startsWith('base'));

        expect(typedWords).toEqual([...new Set(typedWords)]);
      }),
      runOptions,
    );
  });

  it('never brings back a word that both sides deleted', () => {
    fc.assert(
      fc.property(concurrentEdits, ({ local, remote, merged }) => {
        expect(listWords(local + remote)).toEqual(expect.arrayContaining(listWords(merged)));
      }),
      runOptions,
    );
  });
});
