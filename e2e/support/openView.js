import { expect } from '@playwright/test';
import { pressControls, waitForText } from './actions';
import { ROUTE_HANDLER_BY_STATE } from './dataStates';
import { launchPreview } from './sessions';
import { API_URL } from './settings';

/**
 * @typedef {object} View A screen or a sheet.
 * @property {string} name
 * @property {string | null} [login] The sample login; 'moderator' by default, and null for none.
 * @property {(string | RegExp)[]} [path] The controls that are pressed to reach it.
 * @property {(page: object) => Promise<void>} [prepare] Runs after `path`.
 * @property {boolean} [isPending] True when `prepare` leaves a request in flight.
 * @property {RegExp} [requestPath] Matches the requests for its data.
 * @property {string[]} [states] Its states besides 'content'.
 */

const EXTERNAL_PAGE = '<html lang="en"><title>Page</title><h1>A publisher’s page</h1></html>';

async function waitForState(page, state) {
  const loadingIndicators = page.getByRole('progressbar');
  if (state === 'loading') {
    return;
  }
  // The spinner under a list with a further page stays until that page is scrolled into view.
  await expect(loadingIndicators.first()).not.toBeInViewport();
  if (state === 'offline') {
    await page.context().setOffline(true);
    await waitForText(page, /^Offline/);
  }
}

function waitForAnimations(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState === 'finished' || effect.getTiming().iterations > 1,
      ),
  );
}

/** @param {View} view */
export async function openView(page, view, state = 'content') {
  const { login = 'moderator', path = [], prepare, requestPath } = view;
  if (state in ROUTE_HANDLER_BY_STATE) {
    await page.route(
      (url) => url.origin === API_URL && requestPath.test(url.pathname),
      ROUTE_HANDLER_BY_STATE[state],
    );
  }

  await launchPreview(page, login);
  await page.getByRole('heading').first().waitFor();
  // A route disables the HTTP cache, so this one is added after the bundle has loaded.
  await page.route(/^https:/, (route) =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body: EXTERNAL_PAGE }),
  );
  await pressControls(page, ...path);
  await prepare?.(page);
  await waitForState(page, view.isPending ? 'loading' : state);
  await waitForAnimations(page);
}
