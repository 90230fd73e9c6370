import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : candidates).find(
    existsSync,
  );
  if (!executablePath) {
    console.error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
  ],
};
