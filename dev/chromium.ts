import which from 'which';
import { PrerequisiteError } from './prerequisites.ts';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium that is installed on this computer. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new PrerequisiteError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: ['--disable-background-networking', '--disable-gpu'] };
}
