import { existsSync } from 'node:fs';
import path from 'node:path';

const { env } = process;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_PORT = env.E2E_API_PORT ?? '8090';
export const PREVIEW_PORT = env.E2E_PREVIEW_PORT ?? '5190';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromium(): string {
  const executablePath =
    env.CHROMIUM_PATH ??
    (env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  }
  return executablePath;
}
