import { buildItem, buildTag, DEFAULT_PROJECT_ID as projectId } from '../../../test/builders';
import { buildFilter } from '../../../test/fakePlanningData';
import { buildQuickNote } from '../../../test/fakeQuickNotes';
import { openTestAccount } from '../../../test/openTestAccount';
import { filterMutations } from './filters';
import { quickNoteMutations } from './quickNotes';
import { tagMutations } from './tags';

describe('a tag created offline whose name someone else has added', () => {
  const queuedTag = buildTag({ name: 'venue' });
  const existingTag = buildTag({ name: 'Venue' });
  const item = buildItem();

  async function queueDuplicateTag() {
    const device = await openTestAccount({ items: [item] });
    const { backend, queue } = device;
    backend.seed({ tags: [existingTag] });
    backend.refuse('POST /projects/{id}/tags', 422, 'validation_failed', [
      { field: 'name', code: 'duplicate' },
    ]);
    backend.setOnline(false);
    await queue.enqueue(tagMutations.create, queuedTag);
    return device;
  }

  function reconnectQueue({ backend, queue }) {
    backend.setOnline(true);
    return queue.flush();
  }

  test('is not reported as a refusal', async () => {
    const device = await queueDuplicateTag();

    await reconnectQueue(device);

    expect(device.queue.entries).toEqual([]);
  });

  test('becomes the existing tag on a new item', async () => {
    const device = await queueDuplicateTag();
    const task = { type: 'task', title: 'Book the hall', tagIds: [queuedTag.id] };
    const itemId = await device.createItem(projectId, task);

    await reconnectQueue(device);

    expect(device.backend.items.get(itemId).tagIds).toEqual([existingTag.id]);
  });

  test('becomes the existing tag on an edited item', async () => {
    const device = await queueDuplicateTag();
    await device.updateItem(item, { addTagIds: [queuedTag.id] });

    await reconnectQueue(device);

    expect(device.backend.items.get(item.id).tagIds).toEqual([existingTag.id]);
  });

  test('becomes the existing tag on a quick note', async () => {
    const device = await queueDuplicateTag();
    const note = buildQuickNote();
    device.backend.on('PATCH /quick-notes/{id}', () => note);
    await device.queue.enqueue(quickNoteMutations.updateTags, {
      id: note.id,
      projectId,
      addTagIds: [queuedTag.id],
      removeTagIds: [],
    });

    await reconnectQueue(device);

    const [request] = device.backend.getRequests('PATCH /quick-notes/{id}');
    expect(request.body.addTagIds).toEqual([existingTag.id]);
  });

  test('becomes the existing tag in a filter', async () => {
    const device = await queueDuplicateTag();
    device.backend.on('POST /filters', ({ body }) => body);
    await device.queue.enqueue(filterMutations.create, buildFilter({ tagIds: [queuedTag.id] }));

    await reconnectQueue(device);

    const [request] = device.backend.getRequests('POST /filters');
    expect(request.body.tagIds).toEqual([existingTag.id]);
  });

  test('does not pass its deletion on to the existing tag', async () => {
    const device = await queueDuplicateTag();
    await device.queue.enqueue(tagMutations.remove, { id: queuedTag.id, projectId });

    await reconnectQueue(device);

    expect(device.backend.getRequests('DELETE /tags/{id}')).toEqual([]);
  });
});

test('a rename to a name that someone else has added is refused with that reason', async () => {
  const { backend, queue } = await openTestAccount();
  backend.refuse('PATCH /tags/{id}', 422, 'validation_failed', [
    { field: 'name', code: 'duplicate' },
  ]);

  await queue.enqueue(tagMutations.update, {
    id: buildTag().id,
    projectId,
    patch: { name: 'Venue' },
  });
  await queue.flush();

  expect(queue.entries).toMatchObject([
    { status: 'refused', reason: 'This project already has a tag with that name.' },
  ]);
});
