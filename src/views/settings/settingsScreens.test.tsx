import { screen, waitFor } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Linking } from 'react-native';

import { buildProject, buildUser } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../../components/ui';
import { useProjectMutations } from '../../hooks/projects/useProjectMutations';
import { loadThemePreference, useThemePreference } from '../../theme/themePreference';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, useCalendars: jest.fn() };
});

jest.mock('../../config/privacyPolicyUrl', () => ({
  getPrivacyPolicyUrl: () => 'https://example.com/privacy',
}));

beforeEach(() => useCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]));

function CreateProjectButton() {
  const { createProject } = useProjectMutations();
  return <Button label="Edit" onPress={() => createProject({ name: 'Choir' })} />;
}

function SettingsWithEdit(props) {
  return (
    <>
      <CreateProjectButton />
      <SettingsScreen {...props} />
    </>
  );
}

function DeleteAccountWithEdit() {
  return (
    <>
      <CreateProjectButton />
      <DeleteAccountScreen />
    </>
  );
}

describe('Settings', () => {
  test('it offers the phone’s time zone when the saved one differs', async () => {
    const backend = createFakeBackend();
    backend.on('PATCH /me', ({ body }) => Object.assign(backend.user, body));
    await renderScreen(SettingsScreen, { backend, user: buildUser({ timeZone: 'Europe/Madrid' }) });

    await pressControl('Switch to it');

    expect(await screen.findByRole('button', { name: /Time zone/ })).toHaveTextContent(/New York/);
    await waitFor(() => expect(screen.queryByText(/This phone is on/)).toBeNull());
  });

  test('it does not offer a time zone whose rules the app lacks', async () => {
    useCalendars.mockReturnValue([{ timeZone: 'America/Future_City' }]);

    await renderScreen(SettingsScreen, { backend: createFakeBackend() });

    await screen.findByRole('button', { name: /Time zone/ });
    expect(screen.queryByText(/This phone is on/)).toBeNull();
  });

  test('a time zone that is found by its city is saved', async () => {
    const backend = createFakeBackend();
    backend.on('PATCH /me', ({ body }) => Object.assign(backend.user, body));
    await renderScreen(SettingsScreen, { backend, routes: { TimeZone: TimeZoneScreen } });
    await pressControl(/Time zone/);

    await fillField('Search time zones', 'tokyo');
    await pressControl('Tokyo', 'radio');

    expect(await screen.findByRole('button', { name: /Time zone/ })).toHaveTextContent(/Tokyo/);
  });

  test('a changed name is shown', async () => {
    const backend = createFakeBackend();
    backend.on('PATCH /me', ({ body }) => Object.assign(backend.user, body));
    await renderScreen(SettingsScreen, { backend });
    await pressControl(/Name/);

    await fillField('Your name', 'Ana Silva');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Name/ })).toHaveTextContent(/Ana Silva/);
  });

  test('a wrong current password is shown under its field', async () => {
    const backend = createFakeBackend();
    backend.refuse('PATCH /me', 422, 'validation_failed', [
      { field: 'currentPassword', code: 'incorrect' },
    ]);
    await renderScreen(SettingsScreen, { backend });

    await pressControl(/Password/);
    await fillField('Current password', 'incorrect');
    await fillField('New password', 'a new password');
    await pressControl('Save password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('the chosen theme is read back at the next start', async () => {
    const { services } = await renderScreen(SettingsScreen);
    await pressControl('Light', 'radio');
    screen.unmount();
    useThemePreference.setState({ preference: 'dark' });

    await loadThemePreference(services.keyValueStorage);

    expect(useThemePreference.getState().preference).toBe('light');
  });

  test('Privacy policy opens the configured page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen(SettingsScreen);

    await pressControl('Privacy policy', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
  });

  test('Pending changes counts a refused change', async () => {
    const backend = createFakeBackend();
    backend.refuse('POST /projects', 403, 'permission_denied');
    await renderScreen(SettingsWithEdit, { backend });

    await pressControl('Edit');
    await screen.findByRole('button', { name: 'Review' });

    expect(screen.getByRole('button', { name: /Pending changes/ })).toHaveTextContent(/1$/);
  });

  test('signing out warns about changes that have not synced', async () => {
    const backend = createFakeBackend();
    backend.setOnline(false);
    await renderScreen(SettingsWithEdit, { backend });

    await pressControl('Edit');
    await pressControl('Sign out');

    expect(await screen.findByText('Sign out and lose 1 change?')).toBeOnTheScreen();
  });

  test('signing out warns about a refused change', async () => {
    const backend = createFakeBackend();
    backend.refuse('POST /projects', 403, 'permission_denied');
    await renderScreen(SettingsWithEdit, { backend });
    await pressControl('Edit');
    await screen.findByRole('button', { name: 'Review' });

    await pressControl('Sign out');

    expect(await screen.findByText('Sign out and lose 1 change?')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('it is blocked while the user owns a project', async () => {
    await renderScreen(DeleteAccountScreen, {
      backend: createFakeBackend().seed({ projects: [buildProject()] }),
    });

    expect(await screen.findByRole('button', { name: 'Delete Spring Fair' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a single owned project is named without a count', async () => {
    await renderScreen(DeleteAccountScreen, {
      backend: createFakeBackend().seed({ projects: [buildProject()] }),
    });

    expect(await screen.findByText(/delete the project that you own/)).toBeOnTheScreen();
  });

  test('its confirmation counts the changes that have not synced', async () => {
    const backend = createFakeBackend().seed({ projects: [] });
    backend.refuse('POST /projects', 403, 'permission_denied');
    await renderScreen(DeleteAccountWithEdit, { backend });
    await pressControl('Edit');
    await screen.findByRole('button', { name: 'Review' });

    await pressControl('Delete my account');

    expect(await screen.findByText(/1 unsynced change will be lost/)).toBeOnTheScreen();
  });

  test('a project without contributors cannot be transferred', async () => {
    await renderScreen(DeleteAccountScreen, {
      backend: createFakeBackend().seed({ projects: [buildProject()] }),
    });

    expect(await screen.findByRole('button', { name: 'Transfer Spring Fair' })).toBeDisabled();
  });
});
