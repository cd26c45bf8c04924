import type { DemoProject } from './demoProject';

export const springFair: DemoProject = {
  fields: {
    name: 'Spring Fair',
    description: 'Stalls, permits and volunteers for the school fair',
    visibility: 'private',
    cover: { color: 'teal', pattern: 'circles' },
  },
  owner: 'ana',
  contributors: ['luis', 'marta', 'diego'],
  invitedEmails: ['sam@example.com'],
  tags: { venue: '#4CCFCF', budget: '#F4C724', people: '#C3B5FF' },
  items: [
    { title: 'Pay the marquee deposit', dayOffset: -1, assignees: ['luis'], tags: ['budget'] },
    {
      title: 'Site walk with the council',
      type: 'event',
      dayOffset: 0,
      time: '10:00',
      endTime: '11:00',
      assignees: ['ana', 'marta'],
      tags: ['venue'],
    },
    {
      title: 'Confirm the stall layout',
      body: 'Keep a 4 m lane clear for the fire engine. Food stalls go by the water tap.',
      dayOffset: 0,
      time: '17:00',
      assignees: ['ana', 'diego'],
      tags: ['venue'],
      checklist: {
        'Measure the playing field': true,
        'Count the stallholders': true,
        'Mark the fire lane': false,
        'Place the power points': false,
        'Send the map to the council': false,
      },
      comments: [
        { author: 'diego', text: '@Ana Moreno the bakery needs a power point.', mentions: ['ana'] },
        { author: 'ana', text: 'Then they can take pitch 4, next to the hall.' },
        { author: 'diego', text: 'Perfect. I’ll tell them this afternoon.' },
      ],
    },
    {
      title: 'Parking rules from the school',
      type: 'note',
      body: 'Vans unload at the north gate before 9:00, then park on Mill Lane.',
      dayOffset: 0,
      assignees: ['ana'],
      tags: ['venue'],
    },
    { title: 'Send posters to the printer', dayOffset: 1, assignees: ['marta'] },
    {
      title: 'Update the volunteer rota',
      dayOffset: 2,
      assignees: ['diego'],
      recurrence: { frequency: 'weekly', interval: 1 },
    },
    { title: 'Permit hearing', type: 'event', dayOffset: 2, assignees: ['luis'] },
    {
      title: 'Stallholder briefing',
      type: 'event',
      dayOffset: 6,
      time: '18:30',
      endTime: '19:30',
      assignees: ['ana', 'luis', 'marta'],
      tags: ['people'],
    },
    { title: 'Book first-aid cover', dayOffset: 8 },
    {
      title: 'Bunting workshop',
      type: 'event',
      dayOffset: 13,
      endDayOffset: 14,
      assignees: ['marta', 'diego'],
      tags: ['people'],
    },
    {
      title: 'Fair day',
      type: 'event',
      dayOffset: 38,
      time: '11:00',
      endTime: '17:00',
      assignees: ['ana', 'luis', 'marta', 'diego'],
    },
    {
      title: 'Ideas for the children’s corner',
      type: 'note',
      body: 'Face painting, seed planting and a treasure hunt.',
      assignees: ['marta', 'diego'],
    },
    { title: 'Ask the bakery about sponsorship', assignees: ['luis'], tags: ['budget'] },
    { title: 'Order raffle tickets', dayOffset: 0, assignees: ['ana'], isDone: true },
    {
      title: 'Book the playing field',
      dayOffset: -2,
      assignees: ['ana'],
      tags: ['venue'],
      isDone: true,
    },
    {
      title: 'Agree the budget',
      dayOffset: -2,
      assignees: ['luis'],
      tags: ['budget'],
      isDone: true,
    },
    { title: 'Design the poster', dayOffset: -1, assignees: ['marta'], isDone: true },
    {
      title: 'Call last year’s volunteers',
      dayOffset: -3,
      assignees: ['diego'],
      tags: ['people'],
      isDone: true,
    },
  ],
  quickNotes: [
    {
      title: 'Volunteer handbook',
      tags: ['people'],
      contentHtml:
        '<p>Arrive by <strong>8:00</strong> and sign in at the main gate.</p>' +
        '<h2>What to bring</h2><ul><li><p>A water bottle</p></li><li><p>Closed shoes</p></li></ul>' +
        '<h2>If someone is hurt</h2><p>Stay with them, and send for the first-aid team at the hall.</p>',
    },
    {
      title: 'Stall prices',
      tags: ['budget'],
      contentHtml:
        '<p>A pitch costs 25, or 40 with a table and a power point. Charities go free.</p>',
    },
  ],
};
