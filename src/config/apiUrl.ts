/** Returns the server's origin, which Expo inlines when the app is bundled. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return apiUrl.replace(/\/$/, '');
}
