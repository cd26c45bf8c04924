import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMember, buildProject, buildTag, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { QuickAddButton } from './QuickAddButton';

const CREATE_ITEM = 'POST /projects/{id}/items';
const venue = buildTag();
const members = [buildMember(), buildMember({ userId: 'luis', displayName: 'Luis Ortega' })];

async function openQuickAdd(props = { projectId: DEFAULT_PROJECT_ID }, data = {}) {
  const backend = createPlanningBackend({ members, tags: [venue], ...data });
  const { navigation, services } = await renderScreen(() => <QuickAddButton {...props} />, {
    backend,
    routes: { ItemEditor: null },
  });
  await pressControl('New Tak');
  return { backend, navigation, services };
}

const typeTitle = (text) => fireEvent.changeText(screen.getByLabelText('Title'), text);

async function addTask(backend) {
  await pressControl('Add task');
  await waitFor(() => expect(backend.getRequests(CREATE_ITEM)).toHaveLength(1));
  return backend.getRequests(CREATE_ITEM)[0];
}

test('the sheet stays open and empty for the next item', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Collect the keys');

  await addTask(backend);

  expect(await screen.findByText('Added “Collect the keys”')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('screen readers are told that the item was added', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Order the buns');

  await addTask(backend);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Added “Order the buns”',
    ),
  );
});

test('a suggestion completes the name and assigns that member', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Collect the keys @lu');

  await pressControl('Luis Ortega');

  expect((await addTask(backend)).body).toMatchObject({
    title: 'Collect the keys',
    assigneeIds: ['luis'],
  });
});

test('an unknown tag can be created from the suggestions', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Order the buns #food');

  await pressControl('New tag “food”');
  await screen.findByRole('button', { name: 'Remove food' });

  const { body } = await addTask(backend);
  expect(body.tagIds).toEqual([backend.getRequests('POST /projects/{id}/tags')[0].body.id]);
});

test('a dismissed date keeps its words', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Buy USA Today');

  await pressControl('Remove Today');

  expect((await addTask(backend)).body).toMatchObject({ title: 'Buy USA Today', dueAt: null });
});

test('a day that is apart from the time is dismissed alone', async () => {
  const { backend } = await openQuickAdd();
  typeTitle('Buy USA Today for Luis at 11pm');

  await pressControl('Remove Today');

  expect((await addTask(backend)).body).toMatchObject({
    title: 'Buy USA Today for Luis',
    allDay: false,
  });
});

test.each([
  ['tomorrow', 'Give it a title.'],
  ['x'.repeat(201), /200/],
])('an invalid title is refused and kept (%#)', async (text, message) => {
  await openQuickAdd();
  typeTitle(text);

  await pressControl('Add task');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(text);
});

test('a failed write gives the typed text back', async () => {
  const { services } = await openQuickAdd();
  typeTitle('Collect the keys');
  jest.spyOn(services.keyValueStorage, 'writeBatch').mockRejectedValue(new Error('disk full'));

  await pressControl('Add task');

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Collect the keys');
});

test('“More details” opens the editor with the typed fields', async () => {
  const { navigation } = await openQuickAdd();
  typeTitle('Parking rules #venue');
  await pressControl('Note', 'radio');
  await screen.findByRole('button', { name: 'Remove venue' });

  await pressControl('More details');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ItemEditor',
    params: { presetFields: { type: 'note', title: 'Parking rules', tagIds: [venue.id] } },
  });
});

test('outside a project, the item goes to the chosen project', async () => {
  const projects = [buildProject(), buildProject({ id: 'home', name: 'Home' })];
  const { backend } = await openQuickAdd({}, { projects });
  typeTitle('Call the plumber');

  await pressControl('Project: Spring Fair');
  await pressControl('Home', 'radio');

  expect((await addTask(backend)).path.id).toBe('home');
});
