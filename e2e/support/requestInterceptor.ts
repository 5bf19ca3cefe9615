import type { BrowserContext } from '@playwright/test';

import { getTestEnvironment } from './environment';

/** Keeps the requests for `requestPath` pending until `failRequests` answers them with a 500. */
export function createRequestInterceptor(requestPath: RegExp) {
  const { serverUrl } = getTestEnvironment();
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const addRoutes = (context: BrowserContext) =>
    context.route(
      (url) => url.origin === serverUrl && requestPath.test(url.pathname),
      (route) => failure.then(() => route.fulfill({ status: 500 })),
    );
  return { addRoutes, failRequests };
}
