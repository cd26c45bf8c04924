import which from 'which';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the path of a Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
