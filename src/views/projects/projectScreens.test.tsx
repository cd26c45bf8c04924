import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectsScreen } from './ProjectsScreen';

describe('Projects', () => {
  test('a card names the role and the open and overdue counts', async () => {
    const project = buildProject({ openItemCount: 18, overdueItemCount: 1, totalItemCount: 20 });

    await renderScreen(ProjectsScreen, {
      backend: createFakeBackend().seed({ projects: [project] }),
    });

    expect(
      await screen.findByRole('button', { name: 'Spring Fair, Owner, 18 open, 1 overdue' }),
    ).toBeOnTheScreen();
  });

  test('Retry loads the projects after an error', async () => {
    const backend = createFakeBackend().seed({ projects: [buildProject()] });
    const endRefusal = backend.refuse('GET /projects', 403, 'permission_denied');
    await renderScreen(ProjectsScreen, { backend });
    await screen.findByText('Your projects didn’t load');

    endRefusal();
    await pressControl('Retry');

    expect(await screen.findByText('Spring Fair')).toBeOnTheScreen();
  });

  async function renderInvitation() {
    const backend = createFakeBackend();
    const invitation = {
      id: 'invitation',
      projectName: 'Choir',
      inviter: { id: 'luis', displayName: 'Luis' },
    };
    backend.on('GET /invitations', () => buildPage([invitation]));
    await renderScreen(ProjectsScreen, { backend });
    return backend;
  }

  test('declining an invitation removes it after a confirmation', async () => {
    const backend = await renderInvitation();
    backend.on('POST /invitations/{id}/decline', () => undefined);

    await pressControl('Decline');
    await screen.findByText('Decline “Choir”?');
    await pressControl('Decline');

    await waitFor(() => expect(screen.queryByText('Choir', { hidden: true })).toBeNull());
    expect(backend.getRequests('POST /invitations/{id}/decline')).toHaveLength(1);
  });

  test('accepting a revoked invitation says so and removes it', async () => {
    await renderInvitation();

    await pressControl('Accept');

    expect(await screen.findByText('That invitation is no longer open.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Choir')).toBeNull());
  });
});

describe('the project form', () => {
  async function renderForm(params = {}) {
    const backend = createFakeBackend().seed({ projects: [buildProject()] });
    backend.on('GET /projects/{id}/transparency-preview', () => ({ revealedItemCount: 7 }));
    const { navigation } = await renderScreen(ProjectFormScreen, {
      backend,
      params,
      routes: { Project: null },
    });
    return { backend, navigation };
  }

  test('the form explains both visibility settings', async () => {
    await renderForm();

    expect(await screen.findByText(/^Contributors see only the Taks/)).toBeOnTheScreen();
    expect(screen.getByText('Every contributor sees every Tak.')).toBeOnTheScreen();
  });

  test('a new project is private, and saving opens it', async () => {
    const { backend, navigation } = await renderForm();

    await fillField('Name', ' Choir ');
    await pressControl('Save');

    await waitFor(() => expect(backend.getRequests('POST /projects')).toHaveLength(1));
    const { body } = backend.getRequests('POST /projects')[0];
    expect(body).toMatchObject({ name: 'Choir', visibility: 'private' });
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Project',
      params: { projectId: body.id },
    });
  });

  test('a name of 81 characters is refused and kept', async () => {
    await renderForm();

    await fillField('Name', 'x'.repeat(81));
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 80 characters or fewer.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(81));
  });

  test('Cancel asks before discarding typed text', async () => {
    const { navigation } = await renderForm();

    await fillField('Name', 'Choir');
    await pressControl('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });

  test('an edit sends only the changed field', async () => {
    const { backend } = await renderForm({ projectId: DEFAULT_PROJECT_ID });

    await fillField('Name', 'Summer Fair');
    await pressControl('Save');

    await waitFor(() =>
      expect(backend.getRequests('PATCH /projects/{id}')[0]?.body).toEqual({ name: 'Summer Fair' }),
    );
  });

  test('switching to transparent first says how many items it reveals', async () => {
    const { backend } = await renderForm({ projectId: DEFAULT_PROJECT_ID });

    await pressControl('Transparent', 'radio');
    await pressControl('Save');

    expect(await screen.findByText(/This reveals 7 Taks/)).toBeOnTheScreen();
    expect(backend.getRequests('PATCH /projects/{id}')).toEqual([]);
  });

  test('a form that was discarded while the count was loading does not ask', async () => {
    const { backend } = await renderForm({ projectId: DEFAULT_PROJECT_ID });
    let resolvePreview;
    const preview = new Promise((resolve) => (resolvePreview = resolve));
    backend.on('GET /projects/{id}/transparency-preview', () => preview);
    await pressControl('Transparent', 'radio');
    await pressControl('Save');
    await pressControl('Cancel');
    await pressControl('Discard');

    await act(async () => resolvePreview({ revealedItemCount: 7 }));

    expect(screen.queryByText('Make this project transparent?')).toBeNull();
  });
});
