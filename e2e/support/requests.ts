import type { Page, Route } from '@playwright/test';

/** Resolves when the page requests `urlPattern`, and leaves that request unanswered. */
export function holdNextRequest(page: Page, urlPattern: string): Promise<Route> {
  return new Promise(resolve => void page.route(urlPattern, resolve, { times: 1 }));
}
