import type { PlaywrightTestConfig } from '@playwright/test';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 18181);
const EMPTY_APP_PORT = PREVIEW_PORT + 1000;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const EMPTY_APP_URL = `http://localhost:${EMPTY_APP_PORT}`;

type WebServer = Extract<PlaywrightTestConfig['webServer'], unknown[]>[number];

function createWebServer(directory: string, port: number): WebServer {
  return {
    command: `npx expo serve ${directory} --port ${port}`,
    env: { EXPO_OFFLINE: '1' },
    port,
    cwd: process.cwd(),
  };
}

export const PREVIEW_SERVER = createWebServer('dev/dist', PREVIEW_PORT);
export const EMPTY_APP_SERVER = createWebServer('e2e/bench/emptyApp/dist', EMPTY_APP_PORT);
