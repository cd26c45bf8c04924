import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildItem, DEFAULT_PROJECT_ID } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { fillField, pressControl } from '../../test/interactions';
import { createItemBackend } from '../../test/itemScreens';
import { AppProviders } from '../AppProviders';
import { AppNavigation } from './AppNavigation';

const PROJECT_LINK = `tercet://projects/${DEFAULT_PROJECT_ID}`;
const item = buildItem({ title: 'Book the hall' });
const otherItem = buildItem({ title: 'Hire a van' });

// The tab navigator sets state from a timer, which with real timers can fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getItemLink = ({ id }) => `${PROJECT_LINK}/items/${id}`;
const queryComposers = () =>
  screen.queryAllByLabelText('Write a comment', { includeHiddenElements: true });

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

async function launchApp() {
  const backend = createItemBackend({ items: [item, otherItem] });
  render(
    <AppProviders services={createFakeServices({ backend })}>
      <AppNavigation />
    </AppProviders>,
  );
  await screen.findByText('Focus');
}

test('a link opens its item above another open item', async () => {
  await launchApp();
  await openLink(getItemLink(item));
  await fillField('Write a comment', 'A long thought');

  await openLink(getItemLink(otherItem));

  await screen.findByText('Hire a van');
  await pressControl('Back');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('A long thought');
});

test('a link returns to its item if that is open under its editor', async () => {
  await launchApp();
  await openLink(getItemLink(item));
  await pressControl('Edit');
  await screen.findByLabelText('Title');

  await openLink(getItemLink(item));

  expect(queryComposers()).toHaveLength(1);
  expect(screen.getByLabelText('Write a comment')).toBeOnTheScreen();
});

test('a link returns to an open project instead of moving it above its item', async () => {
  await launchApp();
  await openLink(PROJECT_LINK);
  await openLink(getItemLink(item));
  await screen.findByLabelText('Write a comment');

  await openLink(PROJECT_LINK);

  expect(queryComposers()).toEqual([]);
});
