import { buildItem } from '../../../test/builders';
import { openTestAccount } from '../../../test/openTestAccount';

test('an uncached item with a queued edit does not count as removed', async () => {
  const { account, backend, updateItem } = await openTestAccount();
  const item = buildItem();
  backend.setOnline(false);

  await updateItem(item, { title: 'Renamed' });

  expect(account.localItems.isRemoved(item.id)).toBe(false);
});
