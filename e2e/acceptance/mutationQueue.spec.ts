import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { getData, createIdParams } from '../../dev/demo/Account';
import { fetchAllPages } from '../../src/api/fetchAllPages';
import { createAccount } from '../support/accounts';
import { EditSimulation } from '../support/EditSimulation';
import { SimulatedPhone, type Fault } from '../support/SimulatedPhone';

const seed = Number(process.env.QUEUE_TEST_SEED ?? 1);
const operationCount = Number(process.env.QUEUE_TEST_OPERATION_COUNT ?? 400);
const MAX_DRAIN_ATTEMPT_COUNT = 10;

const createWeightedArbitrary = (weights: Record<string, number>) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );

const operationArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  choice: fc.nat(1000),
  name: createWeightedArbitrary({
    createItem: 8,
    editTitle: 16,
    addChecklistEntry: 8,
    addComment: 8,
    toggleOwnAssignment: 8,
    toggleStatus: 8,
    deleteItem: 6,
    restoreItem: 3,
    changeConnection: 5,
    killAndRestart: 4,
    sendQueue: 16,
    loadProject: 10,
  }),
});

const faultArbitrary = createWeightedArbitrary({
  none: 16,
  lostRequest: 1,
  lostResponse: 2,
  status503: 1,
  status502AfterCommit: 1,
});

async function createTeam() {
  const [ana, luis] = await Promise.all([createAccount('Ana'), createAccount('Luis')]);
  const project = await ana.createProject({ name: 'Fair', visibility: 'transparent' }, [luis]);
  const phones = await Promise.all([SimulatedPhone.start(ana), SimulatedPhone.start(luis)]);
  for (const phone of phones) await phone.loadProject(project.id);
  return { ana, luis, project, phones };
}

async function drainQueue(phone: SimulatedPhone) {
  phone.getNextFault = () => 'none';
  phone.setConnected(true);
  await phone.sendQueue(MAX_DRAIN_ATTEMPT_COUNT);
  expect(phone.account.queue.entries).toEqual([]);
}

const fetchList = (user, route, parent) =>
  fetchAllPages((cursor) =>
    getData(
      user.api.GET(route, { params: { ...createIdParams(parent).params, query: { cursor } } }),
    ),
  );

const getTexts = (rows) => rows.map(({ text }) => text).sort();
const indexById = (rows) => Object.fromEntries([...rows].map((row) => [row.id, row]));

test('random edits under faults and restarts arrive exactly once', async () => {
  test.setTimeout(120_000 + operationCount * 100);
  const { ana, project, phones } = await createTeam();
  const simulation = new EditSimulation(project.id);
  const faults = fc.sample(faultArbitrary, {
    seed,
    numRuns: operationCount * 2,
    unbiased: true,
  }) as Fault[];
  for (const phone of phones) phone.getNextFault = () => faults.pop() ?? 'none';
  const phoneOperations = {
    changeConnection: (phone, choice) => phone.setConnected(choice % 3 > 0),
    killAndRestart: (phone) => phone.killAndRestart(),
    sendQueue: (phone, choice) => phone.sendQueue(1 + (choice % 5)),
    loadProject: (phone) => phone.loadProject(project.id).catch(() => undefined),
  };

  for (const operation of fc.sample(operationArbitrary, {
    seed,
    numRuns: operationCount,
    unbiased: true,
  })) {
    const performer = operation.name in phoneOperations ? phoneOperations : simulation;
    await performer[operation.name](phones[operation.phoneIndex], operation.choice);
  }
  await Promise.all(phones.map(drainQueue));

  const serverItems = await fetchList(ana, '/projects/{id}/items', project);
  const expectedIds = [...simulation.expectedItems]
    .filter(([, { deletedItem }]) => !deletedItem)
    .map(([id]) => id);
  expect(serverItems.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  let conflictCount = 0;
  for (const item of serverItems) {
    const expected = simulation.expectedItems.get(item.id);
    const thread = await fetchList(ana, '/items/{id}/comments', item);
    const retainedTitles = [
      item.title,
      ...getTexts(thread.filter(({ kind }) => kind === 'conflict')),
    ];
    conflictCount += retainedTitles.length - 1;
    expect(item.status).toBe(expected.status);
    expect(new Set(item.assigneeIds)).toEqual(expected.assigneeIds);
    expect(getTexts(item.checklist)).toEqual(expected.checklistTexts.sort());
    expect(getTexts(thread.filter(({ kind }) => kind === 'comment'))).toEqual(
      expected.commentTexts.sort(),
    );
    expect(retainedTitles).toEqual(expect.arrayContaining([...expected.unreplacedTitles]));
    expect(retainedTitles).toEqual([...new Set(retainedTitles)]);
  }
  for (const phone of phones) {
    await phone.loadProject(project.id);
    const localItems = phone.account.localItems.getSnapshot().itemsById.values();
    expect(indexById(localItems)).toEqual(indexById(serverItems));
    await phone.account.close();
  }
  const faultCounts = phones.map((phone) => phone.faultCounts);
  const summary = {
    seed,
    operationCount,
    itemCount: serverItems.length,
    conflictCount,
    faultCounts,
  };
  console.info(JSON.stringify(summary));
});

test('a create whose response is lost twice makes one item and one notification', async () => {
  const {
    ana,
    luis,
    project,
    phones: [phone],
  } = await createTeam();
  const faults: Fault[] = ['lostResponse', 'lostResponse'];
  phone.getNextFault = () => faults.pop() ?? 'none';

  await phone.actions.createItem(project.id, {
    type: 'task',
    title: 'Book',
    assigneeIds: [luis.id],
  });
  await phone.sendQueue(MAX_DRAIN_ATTEMPT_COUNT);

  const inbox = await getData(luis.api.GET('/notifications'));
  expect(phone.faultCounts.lostResponse).toBe(2);
  expect(await ana.listItems(project)).toHaveLength(1);
  expect(inbox.data.filter(({ kind }) => kind === 'assigned')).toHaveLength(1);
});

test('a completion that gets a 503 after an offline create stays pending and ends completed', async () => {
  const {
    ana,
    project,
    phones: [phone],
  } = await createTeam();
  const { localItems, queue } = phone.account;
  phone.setConnected(false);
  const id = await phone.actions.createItem(project.id, { type: 'task', title: 'Book' });
  await phone.actions.updateItem(localItems.getItem(id), { status: 'completed' });
  const faults: Fault[] = ['none'];
  phone.getNextFault = () => faults.pop() ?? 'status503';

  phone.setConnected(true);
  await queue.flush();
  expect(localItems.getItem(id)).toMatchObject({ status: 'completed', syncState: 'pending' });
  await drainQueue(phone);

  expect(await ana.getItem({ id })).toMatchObject({ status: 'completed' });
});

test('two offline edits combine by field, and overwritten text becomes a comment', async () => {
  const { ana, project, phones } = await createTeam();
  const item = await ana.createItem(project, { title: 'Book' });
  for (const phone of phones) phone.setConnected(false);
  await phones[0].actions.updateItem(item, { title: 'Book the hall', body: 'Ask for keys' });
  await phones[1].actions.updateItem(item, { title: 'Book the field', status: 'completed' });

  for (const phone of phones) await drainQueue(phone);

  const expected = { title: 'Book the field', body: 'Ask for keys', status: 'completed' };
  expect(await ana.getItem(item)).toMatchObject(expected);
  expect(await fetchList(ana, '/items/{id}/comments', item)).toContainEqual(
    expect.objectContaining({ kind: 'conflict', text: 'Book the hall' }),
  );
});
