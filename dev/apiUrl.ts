const DEV_SERVER_PORT = 8080;

/** Returns the origin of the dev server, which runs on the same computer as the bundler. */
export function getDevApiUrl(bundlerHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:${DEV_SERVER_PORT}`;
}
