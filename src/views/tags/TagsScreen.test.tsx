import { screen } from '@testing-library/react-native';

import { buildProject, buildTag, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { TagsScreen } from './TagsScreen';

async function renderTags() {
  const backend = createFakeBackend().seed({
    projects: [buildProject()],
    tags: [buildTag({ name: 'venue' })],
  });
  await renderScreen(TagsScreen, { backend, params: { projectId: DEFAULT_PROJECT_ID } });
  await screen.findByText('venue');
  return backend;
}

test('a name that differs only in letter case is refused', async () => {
  await renderTags();

  await pressControl('New tag');
  await fillField('Name', 'Venue');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has a tag/);
});

test('a tag renamed offline shows its new name as pending', async () => {
  const backend = await renderTags();
  backend.refuse('PATCH /tags/{id}', 0, 'network_error');

  await pressControl('venue');
  await fillField('Name', 'Venue');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Venue/ })).toHaveTextContent(/Pending/);
});
