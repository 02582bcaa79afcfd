import type { HttpClient } from '../../http/http-client';
import { UnroutableError, type Valhalla, type ValhallaAction } from './valhalla';

/** The app gives up after 8 s, so estimates have to leave before that. */
const TIMEOUT_MS = 6000;

export class RemoteValhalla implements Valhalla {
  constructor(
    private readonly baseUrl: string,
    private readonly http: HttpClient,
  ) {}

  async ask(action: ValhallaAction, query: object): Promise<unknown> {
    // POST keeps positions out of the router's access log.
    const { status, data } = await this.http.post(`${this.baseUrl}/${action}`, query, {
      timeout: TIMEOUT_MS,
      validateStatus: code => code === 200 || code === 400,
    });
    if (status === 400) {
      throw new UnroutableError();
    }
    return data;
  }
}
