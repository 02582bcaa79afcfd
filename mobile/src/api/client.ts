import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { BACKEND_URL } from '../device/build';

const TIMEOUT_MS = 8000;

export type ApiFailure =
  /** No usable answer in time: no signal, a slow or broken server, or a captive portal. */
  { kind: 'unreachable' } | { kind: 'cancelled' } | { kind: 'refused'; status: number };

export type ApiResult<T> =
  | { data: T; headers: AxiosResponse['headers']; error?: undefined }
  | { data?: undefined; error: ApiFailure };

/** Calls our backend and nothing else, so the token can't reach another host. */
export const client = axios.create({
  baseURL: BACKEND_URL ?? undefined,
  allowAbsoluteUrls: false,
  timeout: TIMEOUT_MS,
});

export function setBearerToken(token: string | null): void {
  client.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

let generation = 0;

/** Drops the answers to the calls that are under way, so that none brings deleted data back. */
export function disownCalls(): void {
  generation++;
}

/** Makes one call and validates its answer. Raw errors, which hold positions and tokens, stay here. */
export async function request<T>(
  schema: z.ZodType<T>,
  config: AxiosRequestConfig,
): Promise<ApiResult<T>> {
  if (BACKEND_URL === null) {
    return { error: { kind: 'unreachable' } };
  }
  const askedIn = generation;
  try {
    const { data, headers } = await client.request<unknown>(config);
    if (askedIn !== generation) {
      return { error: { kind: 'cancelled' } };
    }
    const answer = schema.safeParse(data);
    return answer.success ? { data: answer.data, headers } : { error: { kind: 'unreachable' } };
  } catch (error) {
    if (axios.isCancel(error)) {
      return { error: { kind: 'cancelled' } };
    }
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    const status = error.response?.status;
    return {
      error: status && status < 500 ? { kind: 'refused', status } : { kind: 'unreachable' },
    };
  }
}
