/** The zone of the test accounts and of the browser. */
export const testTimeZone = 'Europe/Madrid';

function getRequiredVariable(name: string) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; globalSetup sets it.`);
  return value;
}

export const getServerUrl = () => getRequiredVariable('SERVER_URL');
export const getPreviewUrl = () => getRequiredVariable('PREVIEW_URL');
