import type { Actor } from '@valhallajs/valhallajs';
import { HeavyWorkQueue } from '../../common/heavy-work';
import { actorConfig } from './actor-config';
import { currentGraph } from './graph-store';
import { UnroutableError, type Valhalla, type ValhallaAction } from './valhalla';

const METHODS = { route: 'route', sources_to_targets: 'matrix', locate: 'locate' } as const;

/** The app gives up after 8 s, so an overloaded server has to send estimates well before that. */
const MAX_WAIT_MS = 3000;

/** Valhalla in this process, on the newest graph under DATA_DIR. */
export class EmbeddedValhalla implements Valhalla {
  private loaded?: { graph: string; actor: Promise<Actor> };

  // Matrices are slow, so they queue apart and never hold up a walker's re-route.
  private readonly matrices = new HeavyWorkQueue();
  private readonly routes = new HeavyWorkQueue();

  constructor(private readonly dataDir: string) {}

  async ask(action: ValhallaAction, query: object): Promise<unknown> {
    const actor = await this.actor();
    if (!actor) {
      return null;
    }
    const queue = action === 'sources_to_targets' ? this.matrices : this.routes;
    try {
      return await queue.runUnlessLate(MAX_WAIT_MS, () => actor[METHODS[action]](query));
    } catch (error) {
      throw (error as { httpCode?: number }).httpCode === 400 ? new UnroutableError() : error;
    }
  }

  private actor(): Promise<Actor> | null {
    const graph = currentGraph(this.dataDir);
    if (!graph) {
      return null;
    }
    if (this.loaded?.graph !== graph) {
      // An optional package: it has no build for some platforms.
      const actor = import('@valhallajs/valhallajs').then(
        valhalla => new valhalla.Actor(actorConfig(graph)),
      );
      this.loaded = { graph, actor };
    }
    return this.loaded.actor;
  }
}
