import type { DemoProject } from './demoProject';

export const home: DemoProject = {
  fields: {
    name: 'Home',
    description: 'Repairs, bills and the garden',
    visibility: 'private',
    cover: { color: 'orange', pattern: 'peaks' },
  },
  owner: 'ana',
  contributors: [],
  tags: { bills: '#F4C724', garden: '#5FD3A2' },
  items: [
    { title: 'Renew the van insurance', dayOffset: -2, tags: ['bills'] },
    {
      title: 'Water the seedlings',
      dayOffset: 1,
      tags: ['garden'],
      recurrence: { frequency: 'daily', interval: 3 },
    },
    { title: 'Boiler service', type: 'event', dayOffset: 4, time: '09:00', endTime: '10:00' },
    {
      title: 'Paint colours for the hall',
      type: 'note',
      body: 'Sage for the walls, chalk white for the doors.',
    },
    { title: 'Call the plumber', isDone: true },
  ],
};
