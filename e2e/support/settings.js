import which from 'which';

export const API_URL = `http://127.0.0.1:${process.env.E2E_API_PORT ?? 3091}`;
export const PREVIEW_URL = `http://localhost:${process.env.E2E_PREVIEW_PORT ?? 8091}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

// Software compositing takes less CPU time than the emulated GPU of headless Chromium.
export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu'] };
