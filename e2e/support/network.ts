import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { configureDevice, evaluateOnDevice } from './device';
import { apiUrl, previewUrl } from './environment';

const offlinePages = new WeakSet<Page>();
const apiSockets = new WeakMap<Page, WebSocketRoute>();

export async function routeWebSockets(page: Page): Promise<void> {
  // Metro's sockets stay unconnected, so that saving a file does not reload the app during a test.
  await page.routeWebSocket(
    (url) => url.host === previewUrl.host,
    () => undefined,
  );
  await page.routeWebSocket(isApiUrl, async (socket) => {
    if (offlinePages.has(page)) {
      return socket.close();
    }
    socket.connectToServer();
    apiSockets.set(page, socket);
  });
}

/** Cuts the app off from the API. Unlike `context.setOffline`, it lets `launchApp` load the app itself. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    offlinePages.add(page);
    await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
    await apiSockets.get(page)?.close();
  } else {
    offlinePages.delete(page);
    await page.unroute(isApiUrl);
  }
  const setConnected = (device: Window['device'], isConnected: boolean) => device.network.setConnected(isConnected);
  await configureDevice(page, setConnected, !isEnabled);
  if (page.url() !== 'about:blank') {
    await evaluateOnDevice(page, setConnected, !isEnabled);
  }
}

/** Leaves the requests for `path` unanswered. The result answers them, and all later ones, with `respond`. */
export async function holdRequests(page: Page, path: string) {
  const heldRoutes: Route[] = [];
  let handleRoute: (route: Route) => unknown = (route) => heldRoutes.push(route);
  await page.route(
    (url) => isApiUrl(url) && url.pathname === path,
    (route) => handleRoute(route),
  );
  return (respond: (route: Route) => Promise<void>) => {
    handleRoute = respond;
    return Promise.all(heldRoutes.splice(0).map(respond));
  };
}

/** The preview may name the API's host differently (`localhost`, `127.0.0.1`), so only the port is compared. */
export function isApiUrl(url: URL): boolean {
  return url.port === apiUrl.port;
}
