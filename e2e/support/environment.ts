/** Returns a zone in which it is now daytime, so that "today" does not change during a run. */
function getDaytimeZone() {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 6 && utcHour < 18 ? 'Europe/Madrid' : 'Pacific/Auckland';
}

// Playwright's workers inherit the variable, so the zone is chosen once per run.
process.env.TEST_TIME_ZONE ??= getDaytimeZone();

/** The zone of the test accounts and of the browser. */
export const testTimeZone = process.env.TEST_TIME_ZONE;

function getRequiredVariable(name: string) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; globalSetup sets it.`);
  return value;
}

export const getServerUrl = () => getRequiredVariable('SERVER_URL');
export const getPreviewUrl = () => getRequiredVariable('PREVIEW_URL');
