import { getDayKey } from '../dates';
import { parseQuickAdd } from './parseQuickAdd';
import { resolveSchedule } from './resolveSchedule';

const members = [
  { id: 'luis', name: 'Luis Ortega', aliases: ['Luis'] },
  { id: 'ana-moreno', name: 'Ana Moreno', aliases: ['Ana', 'me'] },
  { id: 'ana-silva', name: 'Ana Silva', aliases: ['Ana'] },
  { id: 'jose', name: 'José', aliases: ['José'] },
];
const tags = [
  { id: 'venue', name: 'venue' },
  { id: 'front-desk', name: 'front desk' },
  { id: 'friday', name: 'friday' },
];

/** By default it is Wednesday 10 March 2027, 11:00 in Berlin. */
function parseLine(text, overrides = {}) {
  const {
    now = '2027-03-10T10:00:00Z',
    timeZone = 'Europe/Berlin',
    isMonthFirst = false,
  } = overrides;
  const options = {
    type: 'task',
    members,
    tags,
    dismissedPhrases: [],
    defaultDay: null,
    nowMs: Date.parse(now),
    dateContext: { timeZone, isMonthFirst, today: getDayKey(now, timeZone) },
    ...overrides,
  };
  const parsed = parseQuickAdd(text, options);
  return { ...parsed, ...resolveSchedule(parsed, options) };
}

test('reads the date, assignee and tag, and leaves the title', () => {
  expect(parseLine('Collect the keys friday 9am @Luis #venue')).toMatchObject({
    title: 'Collect the keys',
    dueAt: '2027-03-12T08:00:00.000Z',
    allDay: false,
    assigneeIds: ['luis'],
    tagIds: ['venue'],
    phrases: [{ text: 'friday 9am' }, { text: '@Luis' }, { text: '#venue' }],
  });
});

test.each([
  'Buy sun cream',
  'Call May',
  'Morning run',
  'Movie night',
  'Plan the weekend',
  'Do it now',
  'Review Monday’s notes',
  'Buy 2 m cable',
  'Take a second look',
  'Run for 30 minutes',
  'Buy 3/4 inch pipe',
  'Write the weekly report',
  'Mail luis@example.com',
  'Read https://example.com/2027/05/14/today',
  'Fix bug #12 for @nobody',
  'Birthday night out',
  'Look at 3 flats',
  'Work on the monday report',
  'Meet on the 3rd floor',
  'Sit on sun lounger',
  'Study for SAT 2',
  'Black Friday deals',
  'Fix monday.com sync',
  'Read part 1/2',
  'Offer support 24/7',
  'Put in a second shelf',
  'Prepare next quarter plan',
  'Review notes from yesterday',
  'Review notes from last friday',
  'Call 2 days before friday',
  'Club every 2nd tuesday at 7pm',
  'Club first monday of every month',
  'Read chapters 3 to 5',
  'Sell at 5%',
  'Look at 3 BMW cars',
  'Report 31 February',
  'Rent March 90',
  'Retire in 99999 years',
  'Get some sun',
  'Stop at 7-Eleven',
  'Upgrade PHP to 8.1.27',
  'Ask if open on Sundays',
  'Birthday every March 3',
  'Report by the middle of next week',
])('"%s" keeps its words', (text) => {
  expect(parseLine(text)).toMatchObject({ title: text, phrases: [], dueAt: null });
});

test.each([
  ['Pay rent by friday', 'Pay rent', '2027-03-12T00:00:00.000Z', true],
  ['Pay rent on sun', 'Pay rent', '2027-03-14T00:00:00.000Z', true],
  ['Call May tomorrow', 'Call May', '2027-03-11T00:00:00.000Z', true],
  ['Movie night friday', 'Movie night', '2027-03-12T00:00:00.000Z', true],
  ['Report 14 May', 'Report', '2027-05-14T00:00:00.000Z', true],
  ['Report next week', 'Report', '2027-03-17T00:00:00.000Z', true],
  ['Call 17:30', 'Call', '2027-03-10T16:30:00.000Z', false],
  ['Plan the 14 May fair on friday', 'Plan the 14 May fair', '2027-03-12T00:00:00.000Z', true],
  ['Report in 3 days', 'Report', '2027-03-13T00:00:00.000Z', true],
  ['Run tomorrow morning', 'Run', '2027-03-11T08:00:00.000Z', false],
  ['Call at 3', 'Call', '2027-03-10T14:00:00.000Z', false],
  ['Call at 03:00', 'Call', '2027-03-11T02:00:00.000Z', false],
  ['Lunch at noon with Sam', 'Lunch with Sam', '2027-03-10T11:00:00.000Z', false],
  ['Call in 2 hours', 'Call', '2027-03-10T12:00:00.000Z', false],
  ['Call in an hour and a half', 'Call', '2027-03-10T11:30:00.000Z', false],
  ['Call 3pm EST', 'Call', '2027-03-10T20:00:00.000Z', false],
  ['9am get milk', 'get milk', '2027-03-11T08:00:00.000Z', false],
  ['Lunch 12 noon', 'Lunch', '2027-03-10T11:00:00.000Z', false],
  ['Call at 3:05', 'Call', '2027-03-10T14:05:00.000Z', false],
  ['Report March 15 at 3pm', 'Report', '2027-03-15T14:00:00.000Z', false],
  ['Pay rent on the 1st', 'Pay rent', '2027-04-01T00:00:00.000Z', true],
  ['Call friday 19th at 3pm', 'Call', '2027-03-19T14:00:00.000Z', false],
  ['Book room 12 tomorrow', 'Book room 12', '2027-03-11T00:00:00.000Z', true],
  ['Pay $5.30 tomorrow', 'Pay $5.30', '2027-03-11T00:00:00.000Z', true],
  ['Friday CT scan', 'CT scan', '2027-03-12T00:00:00.000Z', true],
  ['Report next week friday', 'Report', '2027-03-19T00:00:00.000Z', true],
  ['Report by end of month', 'Report', '2027-03-31T00:00:00.000Z', true],
  ['Party 14 May 25 guests', 'Party 25 guests', '2027-05-14T00:00:00.000Z', true],
  ['Pay rent (tomorrow)', 'Pay rent', '2027-03-11T00:00:00.000Z', true],
  ['Tomorrow: pay rent', 'pay rent', '2027-03-11T00:00:00.000Z', true],
  ['Call tomorrow 9', 'Call', '2027-03-11T08:00:00.000Z', false],
  ['Call friday by 5', 'Call', '2027-03-12T16:00:00.000Z', false],
  ['Yoga 10am sat', 'Yoga', '2027-03-13T09:00:00.000Z', false],
  ['Call 3pm EST tomorrow', 'Call', '2027-03-11T20:00:00.000Z', false],
  ['Call 3pm tomorrow EST', 'Call', '2027-03-11T20:00:00.000Z', false],
  ['Call 3pm (EST)', 'Call', '2027-03-10T20:00:00.000Z', false],
  ['Call friday after 5pm', 'Call', '2027-03-12T16:00:00.000Z', false],
  ['Call friday after morning yoga', 'Call after morning yoga', '2027-03-12T00:00:00.000Z', true],
  ['Call after 2 hours', 'Call', '2027-03-10T12:00:00.000Z', false],
  ['Call after 3 days', 'Call', '2027-03-13T00:00:00.000Z', true],
  ['Call in two weeks’ time', 'Call', '2027-03-24T00:00:00.000Z', true],
  ['Call a week on friday', 'Call', '2027-03-19T00:00:00.000Z', true],
  ['Rent a car for a week on friday', 'Rent a car for a week', '2027-03-12T00:00:00.000Z', true],
  ['Call thursday of next week', 'Call', '2027-03-18T00:00:00.000Z', true],
  ['Call Weds 9am', 'Call', '2027-03-17T08:00:00.000Z', false],
  ['Haircut sat', 'Haircut', '2027-03-13T00:00:00.000Z', true],
  ['Report by end of next month', 'Report', '2027-04-30T00:00:00.000Z', true],
  ['Renew 14 May 28', 'Renew', '2028-05-14T00:00:00.000Z', true],
  ['Renew 14.05.28', 'Renew', '2028-05-14T00:00:00.000Z', true],
  ['Renew by 14.5.28', 'Renew', '2028-05-14T00:00:00.000Z', true],
])('"%s" becomes "%s" due %s', (text, title, dueAt, allDay) => {
  expect(parseLine(text)).toMatchObject({ title, dueAt, allDay });
});

describe('a day and a time that other words separate', () => {
  test.each([
    ['Friday dinner at 7', 'dinner', '2027-03-12T19:00:00.000Z'],
    ['Friday call Ana at 3pm', 'call Ana', '2027-03-12T15:00:00.000Z'],
    ['Lunch at noon with Sam on friday', 'Lunch with Sam', '2027-03-12T12:00:00.000Z'],
    ['Tomorrow morning run at 6', 'run', '2027-03-11T06:00:00.000Z'],
  ])('"%s" becomes "%s" due %s', (text, title, dueAt) => {
    expect(parseLine(text, { timeZone: 'UTC' })).toMatchObject({ title, dueAt });
  });

  test('the time of an earlier date is not borrowed', () => {
    expect(parseLine('Cancel Monday 9am meeting by friday')).toMatchObject({
      title: 'Cancel Monday 9am meeting',
      dueAt: '2027-03-12T00:00:00.000Z',
    });
  });
});

describe('parts of the day', () => {
  test.each([
    ['Gym tomorrow morning at 6', 'Gym', '2027-03-11T06:00:00.000Z'],
    ['Gym at 6 tomorrow morning', 'Gym', '2027-03-11T06:00:00.000Z'],
    ['Gym 6 in the morning', 'Gym', '2027-03-11T06:00:00.000Z'],
    ['Dinner at 8 in the evening', 'Dinner', '2027-03-10T20:00:00.000Z'],
    ['Call 14 May in the evening at 7', 'Call', '2027-05-14T19:00:00.000Z'],
    ['Call this afternoon at 4', 'Call', '2027-03-10T16:00:00.000Z'],
    ['Call at 9 friday night', 'Call', '2027-03-12T21:00:00.000Z'],
    ['Call tonight at 5:30', 'Call', '2027-03-10T17:30:00.000Z'],
    ['Gym every monday morning', 'Gym', '2027-03-15T09:00:00.000Z'],
    ['Gym every monday evening at 7', 'Gym', '2027-03-15T19:00:00.000Z'],
    ['Dentist May 14 in the morning', 'Dentist', '2027-05-14T09:00:00.000Z'],
    ['Dentist 14/5 in the evening', 'Dentist', '2027-05-14T19:00:00.000Z'],
    ['Flight 14 May 6 in the morning', 'Flight', '2027-05-14T06:00:00.000Z'],
    ['Gym at 6 every monday morning', 'Gym', '2027-03-15T06:00:00.000Z'],
    ['Gym at 7 every monday evening', 'Gym', '2027-03-15T19:00:00.000Z'],
    ['Stretch every morning', 'Stretch', '2027-03-11T09:00:00.000Z'],
    ['Call tonight at 8', 'Call', '2027-03-10T20:00:00.000Z'],
    ['Gym tomorrow morning at 6pm', 'Gym', '2027-03-11T18:00:00.000Z'],
  ])('"%s" becomes "%s" due %s', (text, title, dueAt) => {
    expect(parseLine(text, { timeZone: 'UTC' })).toMatchObject({ title, dueAt });
  });

  test.each([
    ['Deploy wednesday night at 1', '2027-03-11T01:00:00.000Z'],
    ['Deploy tonight at 1', '2027-03-11T01:00:00.000Z'],
  ])('"%s" falls on the following day', (text, expected) => {
    expect(parseLine(text, { timeZone: 'UTC' }).dueAt).toBe(expected);
  });

  test.each([
    ['Deploy wednesday midnight', '2027-03-10T23:59:00.000Z'],
    ['Deploy tonight at midnight', '2027-03-10T23:59:00.000Z'],
    ['Deploy friday at 12 midnight', '2027-03-12T23:59:00.000Z'],
    ['Report every last day by midnight', '2027-03-31T23:59:00.000Z'],
  ])('"%s" is due in the last minute of that day', (text, expected) => {
    expect(parseLine(text, { timeZone: 'UTC' }).dueAt).toBe(expected);
  });

  test.each([
    ['Movie night at 8', 'Movie night', '2027-03-10T20:00:00.000Z'],
    ['Team dinner friday at 7', 'Team dinner', '2027-03-12T19:00:00.000Z'],
    ['Game night saturday at 4', 'Game night', '2027-03-13T16:00:00.000Z'],
    ['Morning run at 6', 'Morning run', '2027-03-11T06:00:00.000Z'],
    ['Dinner with Sam at 7', 'Dinner with Sam', '2027-03-10T19:00:00.000Z'],
    ['Team dinner with Ana at 8', 'Team dinner with Ana', '2027-03-10T20:00:00.000Z'],
    ['Buy dinner plates tomorrow at 10', 'Buy dinner plates', '2027-03-11T10:00:00.000Z'],
    ['Morning report review at 3', 'Morning report review', '2027-03-10T15:00:00.000Z'],
  ])('"%s" keeps the title "%s" and is due %s', (text, title, dueAt) => {
    expect(parseLine(text, { timeZone: 'UTC' })).toMatchObject({ title, dueAt });
  });
});

test.each([
  ['Report 10 March', '2027-03-10T00:00:00.000Z'],
  ['Call wednesday', '2027-03-10T00:00:00.000Z'],
  ['Call wednesday evening', '2027-03-10T18:00:00.000Z'],
])('"%s" still means today in the afternoon', (text, expected) => {
  expect(parseLine(text, { now: '2027-03-10T15:00:00Z' }).dueAt).toBe(expected);
});

test('today’s weekday with a time that has passed is next week’s', () => {
  expect(parseLine('Call wednesday 9am').dueAt).toBe('2027-03-17T08:00:00.000Z');
});

test.each([
  ['Call wednesday 9am EST', '2027-03-10T14:00:00.000Z'],
  ['Call wednesday 3pm JST', '2027-03-17T06:00:00.000Z'],
])('"%s" skips today only if the time has passed in that zone', (text, expected) => {
  expect(parseLine(text).dueAt).toBe(expected);
});

test.each([
  ['Call a week on monday', '2027-03-22T00:00:00.000Z'],
  ['Call 2 weeks from tuesday', '2027-03-30T00:00:00.000Z'],
  ['Call 2 days after sunday', '2027-03-16T00:00:00.000Z'],
])('"%s" counts from the coming weekday, even if the last one is nearer', (text, expected) => {
  expect(parseLine(text).dueAt).toBe(expected);
});

test('a numeric date follows the order of the locale', () => {
  expect(parseLine('Report 4/5').dueAt).toBe('2027-05-04T00:00:00.000Z');
  expect(parseLine('Report 4/5', { isMonthFirst: true }).dueAt).toBe('2027-04-05T00:00:00.000Z');
});

test.each([
  ['Pacific/Pago_Pago', '2027-03-10T10:30:00Z', '2027-03-10T20:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-03-10T10:30:00Z', '2027-03-11T19:00:00.000Z'],
  ['Asia/Kolkata', '2027-03-10T18:45:00Z', '2027-03-12T03:30:00.000Z'],
  ['Europe/Berlin', '2027-03-27T12:00:00Z', '2027-03-28T07:00:00.000Z'],
  ['Europe/Berlin', '2027-10-30T12:00:00Z', '2027-10-31T08:00:00.000Z'],
])('"tomorrow 9am" follows the saved zone %s at %s', (timeZone, now, expected) => {
  expect(parseLine('Call tomorrow 9am', { timeZone, now }).dueAt).toBe(expected);
});

test('a dismissed phrase stays in the title and sets nothing', () => {
  const parsed = parseLine('Watch Friday night lights #venue', {
    dismissedPhrases: ['Friday night'],
  });

  expect(parsed).toMatchObject({
    title: 'Watch Friday night lights',
    dueAt: null,
    tagIds: ['venue'],
  });
});

describe('references', () => {
  test('a first name that two members share needs the full name', () => {
    expect(parseLine('Call @Ana').assigneeIds).toEqual([]);
    expect(parseLine('Call @Ana Silva')).toMatchObject({
      title: 'Call',
      assigneeIds: ['ana-silva'],
    });
  });

  test('names ignore case and accents', () => {
    expect(parseLine('Call @jose and @ME').assigneeIds).toEqual(['jose', 'ana-moreno']);
  });

  test('a tag name can hold a space', () => {
    expect(parseLine('Staff the #front desk').tagIds).toEqual(['front-desk']);
  });

  test('a longer word is not a reference', () => {
    expect(parseLine('List the #venues').tagIds).toEqual([]);
  });

  test('a tag named like a day is not a date', () => {
    expect(parseLine('Bake #friday')).toMatchObject({ tagIds: ['friday'], dueAt: null });
  });
});

describe('repeat phrases', () => {
  test.each([
    ['every day', { frequency: 'daily', interval: 1 }, '2027-03-10'],
    ['every 3 days', { frequency: 'daily', interval: 3 }, '2027-03-10'],
    ['every other week', { frequency: 'weekly', interval: 2 }, '2027-03-10'],
    ['every Monday', { frequency: 'weekly', interval: 1, weekdays: [1] }, '2027-03-15'],
    [
      'every tue, thu and sun',
      { frequency: 'weekly', interval: 1, weekdays: [2, 4, 7] },
      '2027-03-11',
    ],
    [
      'every weekday',
      { frequency: 'weekly', interval: 1, weekdays: [1, 2, 3, 4, 5] },
      '2027-03-10',
    ],
    ['every mon/fri', { frequency: 'weekly', interval: 1, weekdays: [1, 5] }, '2027-03-12'],
    ['every fri-mon', { frequency: 'weekly', interval: 1, weekdays: [1, 5, 6, 7] }, '2027-03-12'],
    ['every month on the 1st', { frequency: 'monthly', interval: 1 }, '2027-04-01'],
    ['every month', { frequency: 'monthly', interval: 1 }, '2027-03-10'],
    ['every last day', { frequency: 'monthly', interval: 1, lastDayOfMonth: true }, '2027-03-31'],
    ['every year on 14 May', { frequency: 'yearly', interval: 1 }, '2027-05-14'],
  ])('"%s" sets the rule and its first day', (phrase, recurrence, firstDay) => {
    const parsed = parseLine(`Water plants ${phrase}`);

    expect(parsed.recurrence).toEqual(recurrence);
    expect(parsed).toMatchObject({ title: 'Water plants', dueAt: `${firstDay}T00:00:00.000Z` });
  });

  test('a time that has passed today starts at the next occurrence', () => {
    expect(parseLine('Stand-up every wednesday 9am').dueAt).toBe('2027-03-17T08:00:00.000Z');
  });

  test('an end date is not the first occurrence', () => {
    expect(parseLine('Pills every day until friday').dueAt).toBe('2027-03-10T00:00:00.000Z');
  });

  test.each([
    ['Report every friday by midnight', [5]],
    ['Backup every sunday night at 1', [1]],
    ['Gym every week on monday and thursday', [1, 4]],
    ['Gym on mondays and thursdays at 6pm', [1, 4]],
  ])('"%s" repeats on the ISO weekdays %j', (text, weekdays) => {
    expect(parseLine(text).recurrence).toEqual({ frequency: 'weekly', interval: 1, weekdays });
  });

  test('a note gets no date from a repeat phrase', () => {
    expect(parseLine('Ideas for stretching every morning', { type: 'note' }).dueAt).toBeNull();
  });

  test.each([
    ['Gym every monday starting next week', '2027-03-15T00:00:00.000Z'],
    ['Gym every tue and fri from next week', '2027-03-16T00:00:00.000Z'],
    ['Gym every weekend starting next week', '2027-03-20T00:00:00.000Z'],
  ])('"%s" is first due on its earliest weekday of next week', (text, dueAt) => {
    expect(parseLine(text)).toMatchObject({ title: 'Gym', dueAt });
  });

  test('an event keeps the phrase as words, since only tasks repeat', () => {
    expect(parseLine('Choir every monday', { type: 'event' })).toMatchObject({
      title: 'Choir every monday',
      recurrence: null,
    });
  });
});

describe('events', () => {
  test.each([
    ['Walk friday 10am', '2027-03-12T09:00:00.000Z', '2027-03-12T10:00:00.000Z'],
    ['Walk friday 10am to 12:30', '2027-03-12T09:00:00.000Z', '2027-03-12T11:30:00.000Z'],
    ['Party 10pm to 1am', '2027-03-10T21:00:00.000Z', '2027-03-11T00:00:00.000Z'],
    ['Fair 17 April to 19 April', '2027-04-17T00:00:00.000Z', '2027-04-19T00:00:00.000Z'],
    ['Fair friday from 9 to 5', '2027-03-12T08:00:00.000Z', '2027-03-12T16:00:00.000Z'],
    ['Party friday night from 9 to 1', '2027-03-12T20:00:00.000Z', '2027-03-13T00:00:00.000Z'],
    ['Party friday 8pm to midnight', '2027-03-12T19:00:00.000Z', '2027-03-12T23:00:00.000Z'],
    ['Choir every monday at 7pm', '2027-03-15T18:00:00.000Z', '2027-03-15T19:00:00.000Z'],
    ['Party friday 8 to midnight', '2027-03-12T19:00:00.000Z', '2027-03-12T23:00:00.000Z'],
    ['Fair friday 9am to midnight', '2027-03-12T08:00:00.000Z', '2027-03-12T23:00:00.000Z'],
    ['Fair friday 9-5pm', '2027-03-12T08:00:00.000Z', '2027-03-12T16:00:00.000Z'],
    ['Shift friday 6:00-14:00', '2027-03-12T05:00:00.000Z', '2027-03-12T13:00:00.000Z'],
    ['Party tonight 7-9', '2027-03-10T18:00:00.000Z', '2027-03-10T20:00:00.000Z'],
    ['Meeting 10-11 tomorrow', '2027-03-11T09:00:00.000Z', '2027-03-11T10:00:00.000Z'],
    ['Party friday evening to midnight', '2027-03-12T18:00:00.000Z', '2027-03-12T23:00:00.000Z'],
    ['Course mon-fri 9am to 5pm', '2027-03-15T08:00:00.000Z', '2027-03-19T16:00:00.000Z'],
    ['Trip April 30 - 2 May', '2027-04-30T00:00:00.000Z', '2027-05-02T00:00:00.000Z'],
    ['Trip June 5–7', '2027-06-05T00:00:00.000Z', '2027-06-07T00:00:00.000Z'],
    ['Trip June 5 through 7', '2027-06-05T00:00:00.000Z', '2027-06-07T00:00:00.000Z'],
    ['Trip wed-fri next week', '2027-03-17T00:00:00.000Z', '2027-03-19T00:00:00.000Z'],
    ['Trip friday to monday next week', '2027-03-12T00:00:00.000Z', '2027-03-15T00:00:00.000Z'],
    ['Trip fri-sun', '2027-03-12T00:00:00.000Z', '2027-03-14T00:00:00.000Z'],
    [
      'Trip friday evening to sunday morning',
      '2027-03-12T18:00:00.000Z',
      '2027-03-14T08:00:00.000Z',
    ],
    ['Trip 17 April 5pm to 19 April 3pm', '2027-04-17T15:00:00.000Z', '2027-04-19T13:00:00.000Z'],
    ['Fair', '2027-03-10T00:00:00.000Z', '2027-03-10T00:00:00.000Z'],
  ])('"%s" runs from %s to %s', (text, startAt, endAt) => {
    expect(parseLine(text, { type: 'event' })).toMatchObject({ dueAt: null, startAt, endAt });
  });

  test('midnight is the end of the day tapped in the calendar', () => {
    const parsed = parseLine('Fireworks at midnight', { type: 'event', defaultDay: '2027-03-23' });

    expect(parsed.startAt).toBe('2027-03-23T23:00:00.000Z');
  });

  test.each(['Trip 10 March to 12 March', 'Trip 10-12 March'])(
    '"%s" typed that afternoon starts today',
    (text) => {
      expect(parseLine(text, { type: 'event', now: '2027-03-10T14:00:00Z' })).toMatchObject({
        startAt: '2027-03-10T00:00:00.000Z',
        endAt: '2027-03-12T00:00:00.000Z',
      });
    },
  );

  test('a range from this evening keeps its stated last day', () => {
    const parsed = parseLine('Trip wednesday evening to 19 March', {
      type: 'event',
      now: '2027-03-10T14:00:00Z',
    });

    expect(parsed.endAt).toMatch(/^2027-03-19/);
  });

  test('a bare time falls on the day tapped in the calendar', () => {
    const parsed = parseLine('Briefing 9am', { type: 'event', defaultDay: '2027-03-23' });

    expect(parsed.startAt).toBe('2027-03-23T08:00:00.000Z');
  });
});
