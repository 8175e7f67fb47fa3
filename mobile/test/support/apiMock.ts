import AxiosMockAdapter from 'axios-mock-adapter';

import { buildPage, buildUser } from './factories';
import { client } from '../../src/types/api/client.gen';

/** Answers the generated client's requests. It starts each test as a new account; any other route gives 404. */
export const apiMock = new AxiosMockAdapter(client.instance);

// The generated client builds a full URL. Handlers match on the path, and read the query from `params`.
client.instance.interceptors.request.use((config) => {
  const { pathname, searchParams } = new URL(config.url);
  return { ...config, url: pathname, params: Object.fromEntries(searchParams) };
});

export function mockNotifications(notifications) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  apiMock.onGet('/notifications').reply(200, buildPage(notifications, { unreadCount }));
}

/** Answers a POST to `postPath` with `resource`, which `getPath` returns from then on. */
export function mockStateChange(postPath, getPath, resource) {
  apiMock.onPost(postPath).reply(() => {
    apiMock.onGet(getPath).reply(200, resource);
    return [200, resource];
  });
}

export function getPostedBodies(path) {
  return apiMock.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}

export function getRequestedQueries(path) {
  return apiMock.history.get.filter(({ url }) => url === path).map(({ params }) => params);
}

beforeEach(() => {
  apiMock.reset();
  apiMock.onGet('/users/me').reply(200, buildUser());
  apiMock.onGet('/reports/mine').reply(200, buildPage([], { totalCount: 0 }));
  mockNotifications([]);
  apiMock.onGet('/contact-requests').reply(200, buildPage([]));
  apiMock.onGet('/appeals').reply(200, buildPage([]));
});
