import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Report, ReportCreate } from '@sightline/mobile/src/types/api';
import type { Position } from '@sightline/mobile/src/types/position';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { formatISO } from 'date-fns/formatISO';

import { apiUrl, serverDataDirectory } from './environment';
import { createUniqueEmail } from './testData';

const INCIDENT_AGE_MS = 10 * 60_000;

export interface TestAccount {
  id: string;
  email: string;
  pseudonym: string;
  token: string;
  /** Sends requests to the API as this account. */
  api: AxiosInstance;
  /** By default, reports a white van without a plate, 10 minutes ago at the test's position. */
  createReport(fields?: Partial<ReportCreate>): Promise<Report>;
}

export async function createTestAccount(position: Position): Promise<TestAccount> {
  const email = createUniqueEmail();
  const api = createApiClient();
  await api.post('/auth/code', { email });
  const { data } = await api.post('/auth/verify', { email, code: await readSignInCode(email) });
  api.defaults.headers.common.Authorization = `Bearer ${data.token}`;

  async function createReport(fields?: Partial<ReportCreate>): Promise<Report> {
    const response = await api.post<Report>('/reports', {
      ...position,
      occurredAt: formatISO(Date.now() - INCIDENT_AGE_MS),
      description: 'Van overtook me with about 30 cm to spare, then cut in and turned right.',
      vehicleType: 'van',
      vehicleColour: 'white',
      ...fields,
    });
    return response.data;
  }

  return { id: data.user.id, email, pseudonym: data.user.pseudonym, token: data.token, api, createReport };
}

/** Returns the code of the last sign-in e-mail to `email`, from the dev server's outbox. */
export async function readSignInCode(email: string): Promise<string> {
  const message = await readFile(path.join(serverDataDirectory, 'outbox', `${email}.txt`), 'utf8');
  const code = /\b\d{6}\b/.exec(message)?.[0];
  if (!code) {
    throw new Error(`The last e-mail to ${email} has no 6-digit code`);
  }
  return code;
}

function createApiClient(): AxiosInstance {
  const api = axios.create({ baseURL: apiUrl.origin, proxy: false });
  api.interceptors.response.use(null, ({ config, message, response }: AxiosError) => {
    throw new Error(`${config?.method?.toUpperCase()} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`);
  });
  return api;
}
