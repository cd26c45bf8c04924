/** Returns the form in which tag names are compared: they are unique without letter case. */
export function normalizeTagName(name: string): string {
  return name.toLowerCase().normalize('NFC');
}
