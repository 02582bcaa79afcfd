import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Settings } from '../settings/settings';
import { VERSION } from '../version';
import { isLoopback } from './loopback';

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;

export type RequestOptions = Pick<
  AxiosRequestConfig,
  'params' | 'headers' | 'responseType' | 'timeout' | 'validateStatus' | 'maxContentLength'
> & { signal?: AbortSignal };

class OfflineError extends Error {
  constructor(hostname: string) {
    super(`OFFLINE is set, so ${hostname} is not called`);
  }
}

/** The backend's only way out. Under OFFLINE it refuses all but loopback before a socket opens. */
export class HttpClient {
  private readonly offline: boolean;
  private readonly axios: AxiosInstance;

  constructor({ offline, operatorContact }: Pick<Settings, 'offline' | 'operatorContact'>) {
    this.offline = offline;
    const contact = operatorContact ? ` (${operatorContact})` : '';
    this.axios = axios.create({
      headers: { 'User-Agent': `CityWalkingDayPlanner/${VERSION}${contact}` },
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 5,
      beforeRedirect: ({ href }) => this.assertAllowed(href),
      // A proxy named in the environment would carry even a loopback call off the machine.
      proxy: offline ? false : undefined,
    });
  }

  /** Lets a caller skip work that could only end in a refusal. */
  canReach(url: string): boolean {
    return !this.offline || isLoopback(new URL(url).hostname);
  }

  get<T = unknown>(url: string, options: RequestOptions = {}): Promise<AxiosResponse<T>> {
    return this.send('GET', url, undefined, options);
  }

  post<T = unknown>(
    url: string,
    body: unknown,
    options: RequestOptions = {},
  ): Promise<AxiosResponse<T>> {
    return this.send('POST', url, body, options);
  }

  private async send<T>(
    method: string,
    url: string,
    data: unknown,
    { timeout = DEFAULT_TIMEOUT_MS, signal, ...options }: RequestOptions,
  ): Promise<AxiosResponse<T>> {
    this.assertAllowed(url);
    // axios's own timeout never fires on a body that keeps trickling in.
    const deadline = AbortSignal.timeout(timeout);
    try {
      return await this.axios.request<T>({
        ...options,
        method,
        url,
        data,
        signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
      });
    } catch (error) {
      if (deadline.aborted) {
        throw new Error(`${new URL(url).host} did not answer within ${timeout} ms`);
      }
      throw error;
    }
  }

  private assertAllowed(url: string): void {
    if (!this.canReach(url)) {
      throw new OfflineError(new URL(url).hostname);
    }
  }
}
