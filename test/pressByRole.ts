import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and flushes the promises that its handler started. */
export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
