import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control to be enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
