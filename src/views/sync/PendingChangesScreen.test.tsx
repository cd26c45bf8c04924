import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildItem, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AccountEffects } from '../../components/sync/AccountEffects';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useItemMutations } from '../../hooks/items/useItemMutations';
import { PendingChangesScreen } from './PendingChangesScreen';

jest.mock('expo-clipboard');

async function queueEdit(prepareBackend) {
  const item = buildItem();
  const backend = createFakeBackend().seed({ projects: [buildProject()], items: [item] });
  const onRender = jest.fn();
  function Subject() {
    onRender(useItemMutations());
    return (
      <>
        <SyncBanner />
        <AccountEffects />
      </>
    );
  }
  prepareBackend(backend);
  await renderScreen(Subject, { backend, routes: { PendingChanges: PendingChangesScreen } });
  await act(() => onRender.mock.lastCall[0].updateItem(item, { body: 'Ask for keys' }));
}

test('a refusal says why', async () => {
  await queueEdit((backend) => backend.refuse('PATCH /items/{id}', 403, 'permission_denied'));

  expect(await screen.findByText(/^A change wasn’t saved\. .*permission/)).toBeTruthy();
});

test('a refused change’s text can be copied', async () => {
  await queueEdit((backend) => backend.refuse('PATCH /items/{id}', 403, 'permission_denied'));

  await pressControl('Review');
  await pressControl('Copy text');

  await screen.findByText('Text copied');
  expect(setStringAsync).toHaveBeenCalledWith('Ask for keys');
});

test('a waiting change is discarded after a confirmation', async () => {
  await queueEdit((backend) => backend.setOnline(false));
  await pressControl('1 waiting');

  await pressControl('Discard');
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('Everything is synced')).toBeTruthy();
});
