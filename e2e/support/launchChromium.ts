import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

/** Launches the browser in `CHROMIUM_PATH`, or else the `chromium` on `PATH`. */
export function launchChromium() {
  const pathCandidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? pathCandidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('No chromium on PATH; install it or set CHROMIUM_PATH');
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
