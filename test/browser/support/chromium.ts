import which from 'which';

/** The headless shell comes first because it opens pages with less CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/**
 * Returns `chromium.launch` options that select the system's browser and disable background
 * requests.
 */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found; put it on PATH or set CHROMIUM_PATH to its executable',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      // Phones draw text without hinting, which would change its width.
      '--font-render-hinting=none',
    ],
  };
}
