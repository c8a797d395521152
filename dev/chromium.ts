import which from 'which';

/** CHROMIUM_PATH, or else the Chromium on PATH. */
export function findChromium(): string {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
