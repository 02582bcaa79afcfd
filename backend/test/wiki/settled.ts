import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again until the answer is final, as the app does. */
export async function settled(api, path) {
  for (;;) {
    const response = await api.get(path);
    if (!['refreshing', 'building'].includes(response.headers['x-deck-state'])) {
      return response;
    }
    await sleep(25);
  }
}
