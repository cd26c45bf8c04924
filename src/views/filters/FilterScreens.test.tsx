import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildItem,
  buildPage,
  buildProject,
  buildTag,
  DEFAULT_PROJECT_ID,
} from '../../../test/builders';
import { buildFilter, createPlanningBackend } from '../../../test/fakePlanningData';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { FilterEditorScreen } from './FilterEditorScreen';
import { FiltersScreen } from './FiltersScreen';

async function renderFilters(data) {
  const backend = createPlanningBackend(data);
  await renderScreen(FiltersScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID },
    routes: { FilterEditor: FilterEditorScreen },
  });
  return backend;
}

test('a filter made offline is pending, and is sent on reconnect', async () => {
  const venue = buildTag();
  const backend = await renderFilters({ tags: [venue] });
  await pressControl('Create filter');
  await pressControl('venue', 'checkbox');
  act(() => backend.setOnline(false));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Venue tasks');
  await pressControl('Tasks', 'checkbox');
  await pressControl('Save');
  await screen.findByText('Pending');
  act(() => backend.setOnline(true));

  await waitFor(() => expect(backend.getRequests('POST /filters')).toHaveLength(1));
  expect(backend.getRequests('POST /filters')[0].body).toMatchObject({
    name: 'Venue tasks',
    scope: 'personal',
    types: ['task'],
    tagIds: [venue.id],
  });
});

test('a filter needs a name', async () => {
  await renderFilters();
  await pressControl('Create filter');

  await pressControl('Save');

  expect(await screen.findByText('Give the filter a name.')).toBeOnTheScreen();
});

test('leaving with a changed rule asks first', async () => {
  await renderFilters();
  await pressControl('Create filter');
  await pressControl('Tasks', 'checkbox');

  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('offline, the match count follows the rules on cached items', async () => {
  const backend = await renderFilters({ items: [buildItem(), buildItem({ type: 'note' })] });
  await pressControl('Create filter');
  await waitFor(() => expect(backend.getRequests('GET /projects/{id}/items')).not.toEqual([]));
  act(() => backend.setOnline(false));
  await screen.findByText('2 Taks match on this phone');

  await pressControl('Notes', 'checkbox');

  expect(await screen.findByText('1 Tak matches on this phone')).toBeOnTheScreen();
});

test('without the permission, the project scope is disabled and names who can allow it', async () => {
  const project = buildProject({
    role: 'contributor',
    owner: { id: 'luis', displayName: 'Luis Ortega' },
    permissions: { canManageProjectFilters: false },
  });
  await renderFilters({ projects: [project] });

  await pressControl('Create filter');

  expect(await screen.findByText(/Luis Ortega can allow it/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Project' })).toBeDisabled();
});

test('renaming a filter whose tags were deleted does not widen it', async () => {
  const backend = await renderFilters({ filters: [buildFilter({ tagIds: ['deleted-id'] })] });
  fireEvent.press(await screen.findByText('Venue'));
  await screen.findByText(/tags were deleted, so it matches nothing/);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Hall');
  await pressControl('Save');

  await waitFor(() => expect(backend.getRequests('PATCH /filters/{id}')).toHaveLength(1));
  expect(backend.getRequests('PATCH /filters/{id}')[0].body).toEqual({ name: 'Hall' });
});

test('a new default filter replaces the previous one, also offline', async () => {
  const filters = [buildFilter({ isDefault: true }), buildFilter({ name: 'Budget' })];
  const backend = await renderFilters({ filters });
  await screen.findByText('Budget');
  act(() => backend.setOnline(false));

  await pressControl('Use Budget in Focus', 'switch');

  await screen.findByRole('switch', { name: 'Use Budget in Focus', checked: true });
  expect(screen.getByRole('switch', { name: 'Use Venue in Focus' })).not.toBeChecked();
});

test('a confirmed deletion removes the filter', async () => {
  await renderFilters({ filters: [buildFilter()] });
  fireEvent.press(await screen.findByText('Venue'));

  await pressControl('Delete filter');
  await pressControl('Delete');

  expect(await screen.findByText('No saved filters yet')).toBeOnTheScreen();
});

test('the last default chosen offline arrives last, also when another project is slow', async () => {
  const otherProject = buildProject({ id: 'other-project' });
  const venue = buildFilter({ isDefault: true });
  const budget = buildFilter({ name: 'Budget', projectId: otherProject.id });
  const projects = [buildProject(), otherProject];
  const backend = createPlanningBackend({ projects, filters: [venue, budget] });
  await renderScreen(FiltersScreen, { backend });
  await screen.findByText('Budget');
  act(() => backend.setOnline(false));
  await pressControl('Use Budget in Focus', 'switch');
  await pressControl('Use Venue in Focus', 'switch');
  let respond;
  const slowResponse = new Promise((resolve) => (respond = resolve));
  backend.on('PATCH /filters/{id}', ({ path }, next) =>
    path.id === budget.id ? slowResponse.then(next) : next(),
  );

  await act(async () => backend.setOnline(true));
  await act(async () => respond());

  await waitFor(() => expect(backend.getRequests('PATCH /filters/{id}')).toHaveLength(4));
  expect(backend.getRequests('PATCH /filters/{id}').at(-1)).toMatchObject({
    path: { id: venue.id },
    body: { isDefault: true },
  });
});

test('a default chosen offline arrives after an earlier new default filter', async () => {
  const venue = buildFilter();
  const backend = await renderFilters({ filters: [venue] });
  await screen.findByText('Venue');
  act(() => backend.setOnline(false));
  await pressControl('New filter');
  await fillField('Name', 'Budget');
  await pressControl('My default filter', 'switch');
  await pressControl('Save');
  await pressControl('Use Venue in Focus', 'switch');
  let respond;
  const slowResponse = new Promise((resolve) => (respond = resolve));
  backend.on('POST /filters', (_, next) => slowResponse.then(next));

  await act(async () => backend.setOnline(true));
  await act(async () => respond());

  await waitFor(() => expect(backend.getRequests('PATCH /filters/{id}')).toHaveLength(2));
  expect(backend.getRequests('PATCH /filters/{id}').at(-1)).toMatchObject({
    path: { id: venue.id },
    body: { isDefault: true },
  });
});

describe('when the open filter is deleted elsewhere', () => {
  async function renderEditor() {
    const backend = await renderFilters({ filters: [buildFilter()] });
    fireEvent.press(await screen.findByText('Venue'));
    await screen.findByLabelText('Name');
    return backend;
  }

  function deleteFilterRemotely(backend) {
    backend.on('GET /filters', () => buildPage());
    act(() => backend.sendLiveMessage({ type: 'resourceChanged', resource: 'filters' }));
  }

  test('an unchanged editor says that it is gone', async () => {
    const backend = await renderEditor();

    deleteFilterRemotely(backend);

    expect(await screen.findByText('This filter is gone')).toBeOnTheScreen();
  });

  test('unsaved changes can be saved as a new filter', async () => {
    const backend = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Hall');
    deleteFilterRemotely(backend);
    await screen.findByText(/Save keeps your version as a new filter/);

    await pressControl('Save');

    await waitFor(() => expect(backend.getRequests('POST /filters')[0].body.name).toBe('Hall'));
  });
});
