export function createFakeQuickNoteServices() {
  return {};
}
