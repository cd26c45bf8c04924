import { screen } from '@testing-library/react-native';

import { buildPage, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { FakeProblem } from '../../../test/FakeProblem';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { QuickNoteHistoryScreen } from './QuickNoteHistoryScreen';

const LIST_ROUTE = 'GET /quick-notes/{id}/versions';

function buildVersion(version, excerpt) {
  return { version, excerpt, title: 'Handbook', textLength: 5, savedAt: '2027-03-10T09:00:00Z' };
}

test('a failed page of versions waits for Retry', async () => {
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  backend.on(LIST_ROUTE, ({ query }) => {
    if (query.cursor) throw new FakeProblem(403, 'permission_denied');
    return { data: [buildVersion(2, 'Newer')], nextCursor: 'next' };
  });
  const params = { projectId: DEFAULT_PROJECT_ID, noteId: 'note-1' };
  await renderScreen(QuickNoteHistoryScreen, { backend, params });
  await screen.findByRole('button', { name: /Retry/ });
  backend.on(LIST_ROUTE, () => buildPage([buildVersion(1, 'Older')]));

  await pressControl(/Retry/);

  await screen.findByText('Older');
  expect(backend.getRequests(LIST_ROUTE).filter(({ query }) => query.cursor)).toHaveLength(2);
});
