import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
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
import { PendingChangesScreen } from '../sync/PendingChangesScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemEditorScreen } from './ItemEditorScreen';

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
};

const QuickAddScreen = () => <QuickAddButton projectId={projectId} />;

function StartScreen() {
  usePendingPhoto();
  return null;
}

async function startApp(Screen, params) {
  const backend = createItemBackend({ items: [item] });
  backend.on('GET /items/{id}/comments', () => buildPage([buildComment()]));
  const { navigation, services } = await renderScreen(Screen, { backend, params, routes });
  const { keyValueStorage, attachmentPicker } = services;

  return {
    backend,
    navigation,
    attachmentPicker,
    openPendingChanges: () => act(async () => navigation.navigate('PendingChanges')),
    restart(NextScreen, nextParams) {
      screen.unmount();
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

  test('offers a comment when a link replaces its item', async () => {
    const app = await startApp(ItemDetailScreen, itemParams);
    await fillField('Write a comment', 'Ask about parking');

    await act(async () => app.navigation.navigate('Subject', { projectId, itemId: 'other' }));

    await pressControl('Review');
    expect(await screen.findByText('Ask about parking')).toBeOnTheScreen();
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
