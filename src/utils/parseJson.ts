/** Parses JSON that the app stored itself; returns undefined when `text` is absent or corrupt. */
export function parseJson<Value>(text: string | null): Value | undefined {
  try {
    return (JSON.parse(text ?? 'null') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}
