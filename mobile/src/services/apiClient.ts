import { AxiosError } from 'axios';

import { ApiError, createResponseError } from './apiError';
import { client } from '../types/api/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  language: string;
  getToken(): string | null;
  /** Receives the token that the server refused, which may no longer be the current one. */
  onUnauthenticated(token: string): void;
}

/** Configures the generated client, whose functions then reject with `ApiError`. */
export function configureApiClient({ apiUrl, language, getToken, onUnauthenticated }: ApiClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'Accept-Language': language },
    auth: () => getToken() ?? undefined,
  });

  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, ({ response, code, config }: AxiosError) => {
    if (!response) {
      throw new ApiError(code === AxiosError.ECONNABORTED ? 'timeout' : 'network');
    }
    const error = createResponseError(response.status, response.data);
    const authorization = config?.headers.Authorization;
    if (error.code === 'unauthenticated' && typeof authorization === 'string') {
      onUnauthenticated(authorization.replace('Bearer ', ''));
    }
    throw error;
  });
}
