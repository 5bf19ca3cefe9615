import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, BrowserContext, Page, Request, Route } from '@playwright/test';

import { buildDeviceStorage, type StorageOptions } from './deviceStorage';
import { PREVIEW_DIRECTORY } from './environment';
import type { TestUser } from './users';

/** Nothing listens here: servePreviewFile answers, so the app also reloads while offline. */
const PREVIEW_ORIGIN = 'http://preview.localhost';

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

export type DeviceSize = keyof typeof VIEWPORTS;

export interface DeviceOptions extends StorageOptions {
  size?: DeviceSize;
  /** A deep link's path. Without a leading slash it is relative to the user's workspace. */
  path?: string;
  locale?: string;
  timeZone?: string;
  /** A server that has the preview's files. Without one, Playwright supplies them. */
  previewUrl?: string;
  /** Intercepts requests from the app's first load on. */
  addRoutes?: (context: BrowserContext) => Promise<unknown>;
}

export function resolvePreviewFile(url: string, isNavigation: boolean): string {
  const { pathname } = new URL(url, PREVIEW_ORIGIN);
  const fileName = pathname === '/' || isNavigation ? 'index.html' : decodeURI(pathname);
  return path.join(PREVIEW_DIRECTORY, fileName);
}

function servePreviewFile(route: Route, request: Request): Promise<void> {
  const filePath = resolvePreviewFile(request.url(), request.isNavigationRequest());
  return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
}

/** Runs in the page before each load. A reload keeps what the app has stored since. */
function fillEmptyStorage(entries: Record<string, string>): void {
  if (location.protocol === 'http:' && localStorage.length === 0) {
    Object.assign(localStorage, entries);
  }
}

export async function createDeviceContext(
  browser: Browser,
  user: TestUser | null,
  options: DeviceOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    baseURL: options.previewUrl ?? PREVIEW_ORIGIN,
    viewport: VIEWPORTS[options.size ?? 'tablet'],
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? 'UTC',
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  });
  await context.addInitScript(fillEmptyStorage, buildDeviceStorage(user, options));
  if (!options.previewUrl) await context.route(`${PREVIEW_ORIGIN}/**`, servePreviewFile);
  await options.addRoutes?.(context);
  return context;
}

export function resolveAppPath(user: TestUser | null, appPath = '/'): string {
  return appPath.startsWith('/') ? appPath : `/workspaces/${user?.workspaceId}/${appPath}`;
}

/** Switches airplane mode. `page.reload()` then restarts the app without a network. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}
