import { execFileSync } from 'node:child_process';

const HERMES_SETUP = `
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'Segmenter', 'supportedValuesOf']) {
    delete Intl[name];
  }
  require('./src/config/intlPolyfills');
  const { tzOffset } = require('@date-fns/tz');`;

/** Evaluates `expression` in a process of its own, without the parts of Intl that Hermes lacks. */
function evaluateWithPolyfills(expression) {
  const nodeArguments = ['--require', 'tsx/cjs', '--print', `${HERMES_SETUP} ${expression}`];
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }).trim();
}

test.each([
  ['Europe/Kyiv', 180],
  ['Asia/Calcutta', 330],
  ['America/St_Johns', -150],
  ['UTC', 0],
])('the offset of %s in July is %d minutes', (timeZone, expected) => {
  const actual = evaluateWithPolyfills(`String(tzOffset('${timeZone}', new Date('2027-07-15')))`);

  expect(actual).toBe(String(expected));
});

test('every selectable time zone has offsets', () => {
  const actual = evaluateWithPolyfills(`JSON.stringify(
    require('./src/config/timeZones.json').filter((name) => isNaN(tzOffset(name, new Date(0)))))`);

  expect(JSON.parse(actual)).toEqual([]);
});

test('a count has English digit grouping', () => {
  const actual = evaluateWithPolyfills("require('./src/utils/text').formatCount(12345, 'task')");

  expect(actual).toBe('12,345 tasks');
});
