import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { buildUser } from '../../test/builders';
import { createFakeBackend } from '../../test/fakeBackend';
import { fillField, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { PasswordResetPrompt } from '../components/settings/PasswordResetPrompt';
import { Text } from '../components/ui';
import { useSession } from '../hooks/session/useSession';
import { AuthStack } from './AuthStack';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, getCalendars: jest.fn(localization.getCalendars) };
});

const session = { token: 'token', user: buildUser() };

function AuthFlow() {
  if (!useSession().user) return <AuthStack />;
  return (
    <>
      <Text>Signed in</Text>
      <PasswordResetPrompt />
    </>
  );
}

async function openPasswordStep() {
  const backend = createFakeBackend();
  backend.on('POST /auth/codes', () => undefined);
  await renderScreen(AuthFlow, { backend, user: null });
  await fillField('Email', ' Ana@example.com ');
  await pressControl('Continue');
  return backend;
}

async function pasteCode(code) {
  fireEvent.changeText((await screen.findAllByLabelText('Code digit'))[0], code);
}

test('the email field is the user name for Password AutoFill', async () => {
  await renderScreen(AuthFlow, { user: null });

  expect(screen.getByLabelText('Email')).toHaveProp('textContentType', 'username');
});

test('a wrong password shows an inline error', async () => {
  const backend = await openPasswordStep();
  backend.refuse('POST /auth/sign-in', 401, 'invalid_credentials');

  await fillField('Password', 'incorrect');
  await pressControl('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
});

test('an unreachable server keeps the password for a retry', async () => {
  const backend = await openPasswordStep();
  backend.setOnline(false);

  await fillField('Password', 'correct horse');
  await pressControl('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('a pasted code is verified once', async () => {
  const backend = await openPasswordStep();
  backend.refuse('POST /auth/verify-code', 401, 'invalid_code');

  await pressControl('Email me a code instead');
  await pasteCode('123456');
  await screen.findByRole('alert');

  expect(backend.getRequests('POST /auth/verify-code').map(({ body }) => body)).toEqual([
    { email: 'ana@example.com', code: '123456' },
  ]);
});

test('a wrong code is cleared for the next attempt', async () => {
  const backend = await openPasswordStep();
  backend.refuse('POST /auth/verify-code', 401, 'invalid_code');

  await pressControl('Email me a code instead');
  await pasteCode('123456');
  await screen.findByRole('alert');

  expect(screen.queryByDisplayValue(/\d/)).toBeNull();
});

test('a correct code for a new email leads to sign-up with that code', async () => {
  const backend = await openPasswordStep();
  backend.refuse('POST /auth/verify-code', 409, 'sign_up_required');
  backend.on('POST /auth/sign-up', () => session);

  await pressControl('Email me a code instead');
  await pasteCode('123456');
  await fillField('Your name', 'Ana Moreno');
  await pressControl('Create account');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(backend.getRequests('POST /auth/sign-up')[0].body).toMatchObject({
    code: '123456',
    displayName: 'Ana Moreno',
  });
});

test.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT+02:00', 'UTC'],
])('a phone in the zone %s signs up with %s', async (deviceTimeZone, expectedTimeZone) => {
  const backend = await openPasswordStep();
  backend.refuse('POST /auth/verify-code', 409, 'sign_up_required');
  backend.on('POST /auth/sign-up', () => session);
  await pressControl('Email me a code instead');
  await pasteCode('123456');
  await fillField('Your name', 'Ana Moreno');
  getCalendars.mockReturnValueOnce([{ timeZone: deviceTimeZone }]);

  await pressControl('Create account');

  await screen.findByText('Signed in');
  expect(backend.getRequests('POST /auth/sign-up')[0].body.timeZone).toBe(expectedTimeZone);
});

test('a forgotten password is replaced after a code, without the old one', async () => {
  const backend = await openPasswordStep();
  backend.on('POST /auth/verify-code', () => session);
  backend.on('PATCH /me', () => session.user);

  await pressControl('Forgot your password?');
  await pasteCode('123456');
  await fillField('New password', 'a new password');
  await pressControl('Save password');

  expect(await screen.findByText(/Password saved/)).toBeOnTheScreen();
  expect(backend.getRequests('PATCH /me')[0].body).toEqual({ password: 'a new password' });
});
