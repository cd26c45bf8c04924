/** Returns 64 random bits. `crypto.randomUUID` is missing in the WebView, an insecure context. */
export function createRandomId(): string {
  return [...crypto.getRandomValues(new Uint32Array(2))].map((part) => part.toString(36)).join('');
}
