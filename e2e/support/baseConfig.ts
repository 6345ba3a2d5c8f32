import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { PHONE_MODELS } from '../../dev/phone/phoneModels';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPORT_PORT = 8090;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath() {
  const searchPath: string = process.env.PATH ?? '';
  const chromiumPath: string | undefined =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}, and CHROMIUM_PATH is not set`);
  }
  return chromiumPath;
}

/** Runs against the server at PREVIEW_URL if that is set, otherwise against a new export. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: PHONE_MODELS.medium.width, height: PHONE_MODELS.medium.height },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx expo export --platform web && npx expo serve --port ${EXPORT_PORT}`,
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: EXPORT_PORT,
        timeout: 600_000,
      },
};
