import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Edits the HTML in the fake editor page, once that is editable. */
export async function replaceNoteText(text, replacement) {
  const field = await screen.findByLabelText('Note text');
  await waitFor(() => expect(field).toBeEnabled());
  fireEvent.changeText(field, field.props.value.replace(text, replacement));
}
