import { createFakeDataServices } from './fakeDataServices';
import { createFakeIntegrationServices } from './fakeIntegrationServices';
import { createFakeItemServices } from './fakeItemServices';
import { createFakeQuickNoteServices } from './fakeQuickNoteServices';

export function createFakeServices({ backend, user }) {
  return {
    apiUrl: 'https://tercet.test',
    ...createFakeDataServices({ backend, user }),
    ...createFakeItemServices(),
    ...createFakeQuickNoteServices(),
    ...createFakeIntegrationServices(),
  };
}
