import { buildItem } from '../../../test/builders';
import { refreshItemDraft } from './itemDraft';
import { createFormValues } from './itemForm';

const createValues = (fields) => createFormValues(buildItem(fields), 0, 'UTC');

test('a draft that changed the date keeps the type that the date belongs to', () => {
  const draft = {
    initialValues: createValues({ type: 'task' }),
    values: createValues({ type: 'task', dueAt: '2027-03-10T16:00:00Z' }),
  };

  const { values } = refreshItemDraft(draft, createValues({ type: 'event' }));

  expect(values).toMatchObject({ type: 'task', schedule: { dueAt: '2027-03-10T16:00:00Z' } });
});

test('a draft that changed the title keeps its base', () => {
  const draft = {
    initialValues: createValues({ title: 'Original' }),
    values: createValues({ title: 'Mine' }),
  };

  const refreshed = refreshItemDraft(draft, createValues({ title: 'Theirs' }));

  expect(refreshed).toMatchObject({
    initialValues: { title: 'Original' },
    values: { title: 'Mine' },
  });
});
