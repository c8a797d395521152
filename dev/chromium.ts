import which from 'which';

/** CHROMIUM_PATH, or else the Chromium on PATH. The headless shell opens a page much faster. */
export function findChromium(): string {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium-headless-shell',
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
