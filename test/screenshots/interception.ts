import type { Page } from 'playwright-core';

/** Answers the matching requests with a server error, to show an error state. */
export function failRequests(page: Page, urlPattern: RegExp) {
  const error = {
    code: 'internal_error',
    message: 'Injected failure',
    userMessage: 'Something went wrong on our side. Try again in a moment.',
  };
  return page.route(urlPattern, route => route.fulfill({ status: 500, json: { error } }));
}

/** Never answers the matching requests, to show a loading state. */
export function suspendRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, () => {});
}
