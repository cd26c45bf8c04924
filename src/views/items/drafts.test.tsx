import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import {
  buildComment,
  buildPickedFile,
  createItemBackend,
  waitForRequest,
} from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { QuickAddButton } from '../../components/quickAdd/QuickAddButton';
import { usePendingPhoto } from '../../hooks/attachments/usePendingPhoto';
import { MissingFileError } from '../../services/storage';
import { useQuickAddProjectStore } from '../../stores/quickAddProject';
import { PendingChangesScreen } from '../sync/PendingChangesScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemEditorScreen } from './ItemEditorScreen';

const CREATE_ROUTE = 'POST /projects/{id}/items';
const projectId = DEFAULT_PROJECT_ID;
const item = buildItem({
  title: 'Book the hall',
  checklist: [{ id: 'measure', text: 'Measure', done: false }],
});
const itemParams = { projectId, itemId: item.id };
const routes = {
  ItemDetail: ItemDetailScreen,
  ItemEditor: ItemEditorScreen,
  PendingChanges: PendingChangesScreen,
  QuickAdd: QuickAddScreen,
};

function QuickAddScreen() {
  return <QuickAddButton projectId={projectId} />;
}

function StartScreen() {
  usePendingPhoto();
  return null;
}

async function startApp(Screen, params, projects = [buildProject()]) {
  const backend = createItemBackend({ items: [item] }).seed({ projects });
  backend.on('GET /items/{id}/comments', () => buildPage([buildComment()]));
  backend.on('POST /items/{id}/attachments', ({ query }) => ({ id: query.attachmentId }));
  const { navigation, services } = await renderScreen(Screen, { backend, params, routes });
  const { keyValueStorage, attachmentPicker, fileStorage } = services;

  return {
    backend,
    navigation,
    keyValueStorage,
    attachmentPicker,
    fileStorage,
    openPendingChanges: () => act(async () => navigation.navigate('PendingChanges')),
    restart(NextScreen, nextParams) {
      screen.unmount();
      useQuickAddProjectStore.setState({ projectId: null });
      const storedServices = { keyValueStorage, attachmentPicker };
      return renderScreen(NextScreen, {
        backend,
        params: nextParams,
        routes,
        services: storedServices,
      });
    },
  };
}

async function editComment(text) {
  await pressControl(/^Options for/);
  await pressControl('Edit comment');
  await fillField('Comment', text);
}

async function editStep(text) {
  await pressControl('Edit Measure');
  await fillField('Step', text);
}

async function discardChanges(closeLabel) {
  await pressControl(closeLabel);
  await pressControl('Discard');
}

describe('the editor', () => {
  test('continues a new item after a restart', async () => {
    const app = await startApp(ItemEditorScreen, { projectId });
    await fillField('Title', 'Hire a van');
    await app.restart(PendingChangesScreen);

    await pressControl('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Hire a van');
  });

  test('keeps the draft of one new item while another is typed', async () => {
    const app = await startApp(ItemEditorScreen, { projectId });
    await fillField('Title', 'Hire a van');
    await app.restart(ItemEditorScreen, { projectId });

    await fillField('Title', 'Print the map');

    await app.restart(PendingChangesScreen);
    expect(await screen.findByText('Hire a van')).toBeOnTheScreen();
  });

  test('saves a restored draft without reverting what someone changed since', async () => {
    const app = await startApp(ItemEditorScreen, itemParams);
    await fillField('Details', 'For 80 people');
    await act(async () => app.backend.changeItem({ ...item, title: 'Book the barn' }));
    await app.restart(ItemEditorScreen, itemParams);

    await pressControl('Save');

    const { body } = await waitForRequest(app.backend, 'PATCH /items/{id}');
    expect(body).toEqual({ body: 'For 80 people', baseBody: '' });
  });

  test('shows what someone changed since in the fields that the draft left alone', async () => {
    const app = await startApp(ItemEditorScreen, itemParams);
    await fillField('Details', 'For 80 people');
    await act(async () => app.backend.changeItem({ ...item, title: 'Book the barn' }));

    await app.restart(ItemEditorScreen, itemParams);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Book the barn');
  });

  test('reopens with its text and the photo after a restart behind the camera', async () => {
    const app = await startApp(ItemEditorScreen, { projectId });
    app.attachmentPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    app.attachmentPicker.getPendingPhoto.mockResolvedValue([
      buildPickedFile({ fileName: 'Van.jpg' }),
    ]);
    await fillField('Title', 'Hire a van');
    await pressControl('Attach a file');
    await pressControl('Take a photo');
    await waitFor(() => expect(app.attachmentPicker.takePhoto).toHaveBeenCalled());

    await app.restart(StartScreen);

    expect(await screen.findByText('Van.jpg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hire a van');
  });

  test.each([
    ['Save', () => pressControl('Save')],
    ['Discard', () => discardChanges('Cancel')],
  ])('leaves no draft after %s', async (_, closeEditor) => {
    const app = await startApp(ItemEditorScreen, itemParams);
    await fillField('Details', 'For 80 people');

    await closeEditor();

    await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe('Home'));
    await app.openPendingChanges();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('saving a new item', () => {
  async function typeItemWithFiles(fileNames) {
    const app = await startApp(ItemEditorScreen, { projectId });
    app.attachmentPicker.pickFiles.mockResolvedValue(
      fileNames.map((fileName) => buildPickedFile({ fileName, uri: `file:///cache/${fileName}` })),
    );
    await fillField('Title', 'Hire a van');
    await pressControl('Attach a file');
    await pressControl('Choose files');
    await screen.findByText(fileNames[0]);
    return app;
  }

  test('creates it once after a restart during the copy of its file', async () => {
    const app = await typeItemWithFiles(['Quote.pdf']);
    app.fileStorage.copyToDurableStorage.mockReturnValue(new Promise(() => {}));
    await pressControl('Save');
    await waitFor(() => expect(app.fileStorage.copyToDurableStorage).toHaveBeenCalled());
    await app.restart(PendingChangesScreen);
    await pressControl('Continue');

    await pressControl('Save');

    await waitForRequest(app.backend, 'POST /items/{id}/attachments');
    expect(app.backend.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  test('reuses its ID if the draft outlived the first save', async () => {
    const app = await startApp(ItemEditorScreen, { projectId });
    await fillField('Title', 'Hire a van');
    const findDraftRow = () => [...app.keyValueStorage.entries].find(([key]) => /draft/.test(key));
    await waitFor(() => expect(findDraftRow()).toBeDefined());
    const draftRow = findDraftRow();
    await pressControl('Save');
    const firstRequest = await waitForRequest(app.backend, CREATE_ROUTE);
    await app.keyValueStorage.setItem(...draftRow);
    await app.restart(PendingChangesScreen);
    await pressControl('Continue');

    await pressControl('Save');

    const secondRequest = await waitForRequest(app.backend, CREATE_ROUTE, 2);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  test('names a purged file, and saves the rest once it is removed', async () => {
    const app = await typeItemWithFiles(['Purged.pdf', 'Quote.pdf']);
    app.fileStorage.copyToDurableStorage.mockRejectedValueOnce(new MissingFileError('Purged.pdf'));
    await pressControl('Save');
    await screen.findByText(/^“Purged.pdf” is no longer on this phone/);

    await pressControl('Remove Purged.pdf');
    await pressControl('Save');

    const upload = await waitForRequest(app.backend, 'POST /items/{id}/attachments');
    expect(upload.query.fileName).toBe('Quote.pdf');
  });
});

describe('the detail screen', () => {
  test.each(['Write a comment', 'New step'])('restores “%s” after a restart', async (label) => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await fillField(label, 'Ask about parking');

    await app.restart(ItemDetailScreen, itemParams);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Ask about parking');
  });

  test.each([
    ['a new step', (text) => fillField('New step', text)],
    ['an edited step', editStep],
    ['an edited comment', editComment],
  ])('offers %s when someone deletes the item', async (_, typeText) => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await typeText('Ask about parking');

    await act(async () => app.backend.changeItem({ ...item, deletedAt: '2027-03-10T16:00:00Z' }));

    await pressControl('Review');
    expect(await screen.findByText('Ask about parking')).toBeOnTheScreen();
  });

  test('does not offer to continue on an item that is gone', async () => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await fillField('New step', 'Ask about parking');

    await act(async () => app.backend.changeItem({ ...item, deletedAt: '2027-03-10T16:00:00Z' }));

    await pressControl('Review');
    await screen.findByText('Ask about parking');
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('saves a restored step with the text that it was typed over as its base', async () => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await editStep('Measure the stage');
    const checklist = [{ id: 'measure', text: 'Measure twice', done: false }];
    await act(async () => app.backend.changeItem({ ...item, checklist }));
    await app.restart(ItemDetailScreen, itemParams);

    await pressControl('Edit Measure twice');
    await pressControl('Done');

    const { body } = await waitForRequest(app.backend, 'PATCH /items/{id}');
    expect(body.checklistOperations).toMatchObject([
      { text: 'Measure the stage', baseText: 'Measure' },
    ]);
  });

  test('discards its comment and its step with one answer', async () => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await fillField('Write a comment', 'Ask about parking');
    await fillField('New step', 'Draw');

    await discardChanges('Back');

    await app.openPendingChanges();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test.each([
    ['step', editStep],
    ['comment', editComment],
  ])('leaves no draft of a discarded %s edit', async (_, typeText) => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await typeText('Ask about parking');

    await discardChanges('Close');

    await app.openPendingChanges();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('quick add', () => {
  async function typeIntoQuickAdd() {
    const app = await startApp(QuickAddScreen);
    await pressControl('New Tak');
    await fillField('Title', 'Hire a van');
    return app;
  }

  test('restores its text after a restart', async () => {
    const app = await typeIntoQuickAdd();

    await app.restart(QuickAddScreen);

    await pressControl('New Tak');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hire a van');
  });

  test('restores its text in the project that was chosen for it', async () => {
    const projects = [buildProject(), buildProject({ id: 'home', name: 'Home' })];
    const app = await startApp(QuickAddButton, undefined, projects);
    await pressControl('New Tak');
    await fillField('Title', 'Call the doctor');
    await pressControl('Project: Spring Fair');
    await pressControl('Home', 'radio');
    await app.restart(QuickAddButton);

    await pressControl('New Tak');

    expect(screen.getByRole('button', { name: 'Project: Home' })).toBeOnTheScreen();
  });

  test('does not keep text that was added from a screen above it', async () => {
    const app = await typeIntoQuickAdd();
    await act(async () => app.navigation.navigate('QuickAdd'));
    await pressControl('New Tak');
    await pressControl('Add task');
    await waitForRequest(app.backend, CREATE_ROUTE);

    await act(async () => app.navigation.goBack());

    await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
    expect(screen.queryByDisplayValue('Hire a van')).toBeNull();
  });

  test('hands its draft to the editor on “More details”', async () => {
    const app = await typeIntoQuickAdd();

    await pressControl('More details');

    await app.restart(PendingChangesScreen);
    expect(await screen.findByText('New task')).toBeOnTheScreen();
    expect(screen.queryByText('Quick add')).toBeNull();
  });
});

test('a draft can be discarded in Pending changes', async () => {
  const app = await startApp(ItemEditorScreen, { projectId });
  await fillField('Title', 'Hire a van');
  await app.restart(PendingChangesScreen);

  await discardChanges('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
