import type { Page } from '@playwright/test';

/** React logs the error that `crashRender` throws on purpose. */
const EXPECTED_ERROR_TEXT = 'Simulated render error';

/**
 * Blocks requests to any host but that of `baseUrl`. Resolves to a live list of those requests,
 * console errors and uncaught errors.
 */
export async function monitorPage(page: Page, baseUrl: string) {
  const problems: string[] = [];
  const isExternal = (url: URL) => url.host !== new URL(baseUrl).host;

  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().includes(EXPECTED_ERROR_TEXT)) {
      problems.push(`Console error at ${message.location().url}: ${message.text()}`);
    }
  });
  await page.route(isExternal, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  // No socket is connected, which also keeps a development server's hot reloads out of a test.
  await page.routeWebSocket(/.*/, (socket) => {
    if (isExternal(new URL(socket.url()))) problems.push(`External request: ${socket.url()}`);
  });
  return problems;
}
