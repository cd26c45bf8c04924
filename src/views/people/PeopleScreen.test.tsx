import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildPage, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PeopleScreen } from './PeopleScreen';

const MEMBER_PATH = '/projects/{id}/members/{userId}';
const luis = buildMember({ userId: 'luis', displayName: 'Luis Ortega', role: 'contributor' });

async function renderPeople(project = buildProject(), invitations = []) {
  const backend = createFakeBackend().seed({ projects: [project], members: [buildMember(), luis] });
  backend.on('GET /projects/{id}/workloads', ({ query }) =>
    buildPage([
      {
        userId: 'luis',
        taskCount: 4,
        eventCount: 1,
        noteCount: 0,
        days: [{ date: query.weekStart, openCount: 2, scheduledCount: 0, doneCount: 1 }],
      },
    ]),
  );
  backend.on('GET /projects/{id}/invitations', () => buildPage(invitations));
  backend.on(`PATCH ${MEMBER_PATH}`, ({ body }) => ({ ...luis, ...body }));
  const { navigation } = await renderScreen(PeopleScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID },
    routes: { AssignedItems: null },
  });
  return { backend, navigation };
}

test('a count opens that person’s items of that type', async () => {
  const { navigation } = await renderPeople();

  await pressControl('1 event');

  expect(navigation.getCurrentRoute().params).toEqual({
    projectId: DEFAULT_PROJECT_ID,
    userId: 'luis',
    type: 'event',
  });
});

test('a cell opens that person’s day', async () => {
  const { backend, navigation } = await renderPeople();

  await pressControl(/^Luis Ortega, .*: 2 open, 1 done$/);

  const { weekStart } = backend.getRequests('GET /projects/{id}/workloads')[0].query;
  expect(navigation.getCurrentRoute().params).toMatchObject({ userId: 'luis', day: weekStart });
});

test('a contributor is told who can invite, and cannot manage anyone', async () => {
  await renderPeople(
    buildProject({ role: 'contributor', owner: { id: 'marta', displayName: 'Marta' } }),
  );

  expect(
    await screen.findByRole('button', { name: /Only Marta, the owner, can invite/ }),
  ).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Manage/ })).toBeNull();
});

test('a failed invitation keeps the typed addresses', async () => {
  const { backend } = await renderPeople();
  backend.refuse('POST /projects/{id}/invitations/batch', 429, 'rate_limited');

  await pressControl('Invite');
  await fillField('Email addresses', 'sam@example.com');
  await pressControl('Send invitations');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many attempts/);
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('sam@example.com');
});

test('the owner narrows the integration permission to some providers', async () => {
  const { backend } = await renderPeople();

  await pressControl('Manage Luis Ortega');
  await pressControl('Slack', 'checkbox');
  await pressControl('Turn off');

  await waitFor(() => expect(backend.getRequests(`PATCH ${MEMBER_PATH}`)).toHaveLength(1));
  expect(backend.getRequests(`PATCH ${MEMBER_PATH}`)[0].body.allowedProviders.sort()).toEqual([
    'dropbox',
    'google_calendar',
    'outlook_calendar',
  ]);
});

describe('removing a member', () => {
  async function openRemoval() {
    const { backend } = await renderPeople();
    backend.on(`GET ${MEMBER_PATH}/removal-preview`, () => ({
      assignedItemCount: 5,
      reminderCount: 1,
      noteLinkCount: 2,
    }));
    backend.on(`DELETE ${MEMBER_PATH}`, () => undefined);
    await pressControl('Manage Luis Ortega');
    await pressControl('Remove from project');
    return backend;
  }

  test('the confirmation lists what is affected', async () => {
    await openRemoval();

    expect(await screen.findByText('5 Taks will be unassigned')).toBeOnTheScreen();
    expect(screen.getByText('1 reminder will be deleted')).toBeOnTheScreen();
  });

  test('the note links that they know are reset by default', async () => {
    const backend = await openRemoval();

    await pressControl('Remove');

    await screen.findByText('Removed Luis Ortega.');
    expect(backend.getRequests(`DELETE ${MEMBER_PATH}`)[0].query).toEqual({ resetNoteLinks: true });
  });
});

describe('an invitation', () => {
  const invitation = {
    id: 'invitation',
    projectId: DEFAULT_PROJECT_ID,
    email: 'marta@example.com',
    sentAt: '2027-01-01T09:00:00Z',
  };

  async function openInvitationMenu() {
    const { backend } = await renderPeople(buildProject(), [invitation]);
    await pressControl('Manage invitation to marta@example.com');
    return backend;
  }

  test('can be resent', async () => {
    const backend = await openInvitationMenu();
    backend.on('POST /invitations/{id}/resend', () => invitation);

    await pressControl('Resend invitation');

    expect(await screen.findByText('Sent again to marta@example.com.')).toBeOnTheScreen();
  });

  test('leaves the list when it is revoked', async () => {
    const backend = await openInvitationMenu();
    backend.on('DELETE /invitations/{id}', () => undefined);

    await pressControl('Revoke invitation');

    await screen.findByText('Revoked the invitation to marta@example.com.');
    await waitFor(() => expect(screen.queryByText('Invited')).toBeNull());
  });
});
