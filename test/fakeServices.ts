import { configure } from '@testing-library/react-native';

import { createFakeDataServices } from './fakeDataServices';
import { createFakeIntegrationServices } from './fakeIntegrationServices';
import { createFakeItemServices } from './fakeItemServices';
import { createFakeQuickNoteServices } from './fakeQuickNoteServices';

// A first render loads modules lazily, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

export function createFakeServices({ backend, user }) {
  return {
    ...createFakeDataServices({ backend, user }),
    ...createFakeItemServices(),
    ...createFakeQuickNoteServices(),
    ...createFakeIntegrationServices(),
  };
}
