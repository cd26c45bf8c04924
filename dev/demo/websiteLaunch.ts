import type { DemoProject } from './demoProject';

export const websiteLaunch: DemoProject = {
  fields: {
    name: 'Website launch',
    description: 'New shop and booking pages',
    visibility: 'transparent',
    cover: { color: 'violet', pattern: 'waves' },
  },
  owner: 'marta',
  contributors: ['ana'],
  tags: { design: '#C3B5FF', copy: '#8CC8FF' },
  items: [
    { title: 'Review the pricing page', dayOffset: 0, assignees: ['ana'], tags: ['copy'] },
    { title: 'Photograph the spring range', dayOffset: 3, assignees: ['marta'], tags: ['design'] },
    {
      title: 'Launch rehearsal',
      type: 'event',
      dayOffset: 9,
      time: '15:00',
      endTime: '16:00',
      assignees: ['marta', 'ana'],
    },
    { title: 'Test a refund from start to end', assignees: ['ana'] },
    { title: 'Choose the typefaces', assignees: ['marta'], tags: ['design'], isDone: true },
    { title: 'Write the About page', assignees: ['marta'], tags: ['copy'], isDone: true },
    { title: 'Move the domain', assignees: ['marta'], isDone: true },
    { title: 'Set up card payments', assignees: ['marta'], isDone: true },
    { title: 'Draw the booking flow', assignees: ['marta'], tags: ['design'], isDone: true },
  ],
};
