import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { buildPickedFile, createItemBackend, waitForRequest } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ItemEditorScreen } from './ItemEditorScreen';

const CREATE_ROUTE = 'POST /projects/{id}/items';

async function renderEditor({ item, presetFields, setUp } = {}) {
  const backend = createItemBackend({ items: item ? [item] : [] });
  setUp?.(backend);
  const params = { projectId: DEFAULT_PROJECT_ID, itemId: item?.id, presetFields };
  const rendered = await renderScreen(ItemEditorScreen, {
    backend,
    params,
    routes: { ItemDetail: null },
  });
  await screen.findByLabelText('Title');
  return { ...rendered, backend };
}

test('an error appears under the title, and the typed text stays', async () => {
  await renderEditor();
  await fillField('Title', 'a'.repeat(201));

  await pressControl('Save');

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(201));
});

test('the message about invalid fields closes with the editor', async () => {
  await renderEditor();
  await pressControl('Save');
  await screen.findByText(/^Not saved yet/);

  await pressControl('Cancel');

  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

test('changing the type keeps the text and the date', async () => {
  const item = buildItem({ dueAt: '2027-03-10T16:00:00Z' });
  const { backend } = await renderEditor({ item });

  await pressControl('Event', 'radio');
  await pressControl('Save');

  expect((await waitForRequest(backend, 'PATCH /items/{id}')).body).toEqual({
    type: 'event',
    dueAt: null,
    startAt: '2027-03-10T16:00:00Z',
    endAt: '2027-03-10T17:00:00.000Z',
    allDay: false,
  });
});

test('changing an event to a task and back keeps its end', async () => {
  const dates = { startAt: '2027-03-10T16:00:00Z', endAt: '2027-03-12T18:00:00Z' };
  const item = buildItem({ type: 'event', ...dates });
  const { backend } = await renderEditor({ item });
  await fillField('Title', 'Site walk');

  await pressControl('Task', 'radio');
  await pressControl('Event', 'radio');
  await pressControl('Save');

  await waitForRequest(backend, 'PATCH /items/{id}');
  expect(backend.items.get(item.id)).toMatchObject(dates);
});

test('changing an undated task to an event and back adds no date', async () => {
  const { backend } = await renderEditor({ presetFields: { title: 'Hire a van' } });

  await pressControl('Event', 'radio');
  await pressControl('Task', 'radio');
  await pressControl('Save');

  expect((await waitForRequest(backend, CREATE_ROUTE)).body.dueAt).toBeNull();
});

test('a save names the title that the editor started from, despite a live update', async () => {
  const item = buildItem({ title: 'Original' });
  const { backend } = await renderEditor({ item });
  await fillField('Title', 'Mine');
  await act(async () => backend.changeItem({ ...item, title: 'Theirs' }));

  await pressControl('Save');

  const { body } = await waitForRequest(backend, 'PATCH /items/{id}');
  expect(body).toEqual({ title: 'Mine', baseTitle: 'Original' });
});

test('Cancel asks before discarding typed text', async () => {
  const { navigation } = await renderEditor();
  await fillField('Title', 'Hire a van');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hire a van'));
  expect(navigation.getCurrentRoute().name).toBe('Subject');
});

test('an invitee is disabled, with the reason', async () => {
  await renderEditor({
    setUp: (server) =>
      server.on('GET /projects/{id}/invitations', () =>
        buildPage([{ id: 'sam', email: 'sam@example.com' }]),
      ),
  });

  await pressControl('Assign people');

  expect(await screen.findByRole('checkbox', { name: 'sam@example.com' })).toBeDisabled();
  expect(screen.getByText('Can be chosen after accepting the invitation')).toBeOnTheScreen();
});

test('"Everyone" assigns every member', async () => {
  const { backend } = await renderEditor({ presetFields: { title: 'Hire a van' } });

  await pressControl('Assign people');
  await pressControl('Everyone', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  expect((await waitForRequest(backend, CREATE_ROUTE)).body.assigneeIds).toHaveLength(3);
});

test('a tag created in the picker is put on the item', async () => {
  const { backend } = await renderEditor({ presetFields: { title: 'Hire a van' } });

  await pressControl('Add tags');
  await fillField('Find or create a tag', 'transport');
  await pressControl('Create “transport”');
  await screen.findByRole('checkbox', { name: 'transport', checked: true });
  await pressControl('Done');
  await pressControl('Save');

  const { body: tag } = await waitForRequest(backend, 'POST /projects/{id}/tags');
  expect((await waitForRequest(backend, CREATE_ROUTE)).body.tagIds).toEqual([tag.id]);
});

test('a new item is sent before its reminder and its file', async () => {
  const { backend, services } = await renderEditor({
    presetFields: { title: 'Hire a van' },
    setUp: (server) => {
      server.on('POST /items/{id}/reminders', ({ body }) => ({ ...body, recipientIds: [] }));
      server.on('POST /items/{id}/attachments', ({ query }) => ({ id: query.attachmentId }));
    },
  });
  services.attachmentPicker.pickFiles.mockResolvedValue([buildPickedFile()]);
  await pressControl('Add a reminder');
  await pressControl(/In 1 hour/);
  await pressControl('Attach a file');
  await pressControl('Choose files');
  await screen.findByText('Plan café 会議.pdf');

  await pressControl('Save');

  const reminder = await waitForRequest(backend, 'POST /items/{id}/reminders');
  const upload = await waitForRequest(backend, 'POST /items/{id}/attachments');
  const [firstWrite] = backend.requests.filter(({ route }) => route.startsWith('POST'));
  expect(firstWrite.route).toBe(CREATE_ROUTE);
  expect([reminder.path.id, upload.path.id]).toEqual([firstWrite.body.id, firstWrite.body.id]);
});

test('a new item is created with its checklist', async () => {
  const { backend } = await renderEditor({ presetFields: { title: 'Hire a van' } });
  await fillField('New step', 'Compare prices');
  await pressControl('Add step');

  await pressControl('Save');

  const { body } = await waitForRequest(backend, CREATE_ROUTE);
  expect(body.checklist).toMatchObject([{ text: 'Compare prices', done: false }]);
});

test('Save includes a step that was typed but not added', async () => {
  const { backend } = await renderEditor({ presetFields: { title: 'Hire a van' } });
  await fillField('New step', 'Compare prices');

  await pressControl('Save');

  const { body } = await waitForRequest(backend, CREATE_ROUTE);
  expect(body.checklist).toMatchObject([{ text: 'Compare prices' }]);
});

test('a tick in the editor is saved as an operation on that step alone', async () => {
  const checklist = [{ id: 'prices', text: 'Compare prices', done: false }];
  const { backend } = await renderEditor({ item: buildItem({ checklist }) });
  await pressControl('Compare prices', 'checkbox');

  await pressControl('Save');

  expect((await waitForRequest(backend, 'PATCH /items/{id}')).body).toEqual({
    checklistOperations: [{ kind: 'update', id: 'prices', done: true }],
  });
});

test('a reminder added to an existing item is created on Save', async () => {
  const item = buildItem();
  const { backend } = await renderEditor({
    item,
    setUp: (server) =>
      server.on('POST /items/{id}/reminders', ({ body }) => ({ ...body, recipientIds: [] })),
  });
  await pressControl('Add a reminder');
  await pressControl(/In 1 hour/);

  await pressControl('Save');

  expect((await waitForRequest(backend, 'POST /items/{id}/reminders')).path.id).toBe(item.id);
});

test('a reminder removed from an existing item is deleted on Save', async () => {
  const item = buildItem();
  const reminder = {
    id: 'morning',
    itemId: item.id,
    fireAt: '2099-03-10T08:00:00Z',
    offsetMinutes: null,
    audience: 'assignees',
    recipientIds: [],
    sent: false,
  };
  const { backend } = await renderEditor({
    item,
    setUp: (server) => {
      server.on('GET /items/{id}/reminders', () => buildPage([reminder]));
      server.on('DELETE /reminders/{id}', () => undefined);
    },
  });
  await pressControl(/2099/);
  await pressControl(/^Delete the reminder/);
  await pressControl('Close');

  await pressControl('Save');

  expect((await waitForRequest(backend, 'DELETE /reminders/{id}')).path.id).toBe('morning');
});

/** Presses Save on a new item with one file, whose copy runs until `finishCopy` is called. */
async function startSaveWithFile() {
  const { backend, navigation, services } = await renderEditor({
    presetFields: { title: 'Hire a van' },
    setUp: (server) =>
      server.on('POST /items/{id}/attachments', ({ query }) => ({ id: query.attachmentId })),
  });
  let finishCopy;
  services.fileStorage.copyToDurableStorage.mockReturnValue(
    new Promise((resolve) => (finishCopy = resolve)),
  );
  services.attachmentPicker.pickFiles.mockResolvedValue([buildPickedFile()]);
  await pressControl('Attach a file');
  await pressControl('Choose files');
  await screen.findByText('Plan café 会議.pdf');
  await pressControl('Save');
  return { backend, navigation, finishCopy };
}

test('the fields take no input while a save copies files', async () => {
  await startSaveWithFile();

  await userEvent.type(screen.getByLabelText('Details'), 'Large');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('');
});

test.each(['Title', 'Details', 'New step'])(
  '“%s” takes no text from a hardware keyboard while a save copies files',
  async (label) => {
    await startSaveWithFile();

    // `fireEvent` would drop the event under `pointerEvents="none"`, which a keyboard ignores.
    await act(async () => screen.getByLabelText(label).props.onChangeText('Large'));

    expect(screen.getByLabelText(label)).not.toHaveDisplayValue('Large');
  },
);

test('a screen reader cannot change the type while a save copies files', async () => {
  await startSaveWithFile();

  await act(async () => screen.UNSAFE_getByProps({ role: 'radio', label: 'Note' }).props.onPress());

  expect(screen.getByRole('radio', { name: 'Task' })).toBeChecked();
});

test('a save that ends after Cancel closes no other screen', async () => {
  const { backend, navigation, finishCopy } = await startSaveWithFile();
  await pressControl('Cancel');
  await act(async () => navigation.navigate('ItemDetail'));

  await act(async () => finishCopy('file:///uploads/copy'));

  await waitForRequest(backend, 'POST /items/{id}/attachments');
  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Home' },
    { name: 'ItemDetail' },
  ]);
});
