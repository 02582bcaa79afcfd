export type ValhallaAction = 'route' | 'sources_to_targets' | 'locate';

/** One way to reach Valhalla. Queries and answers are the JSON of its HTTP API either way. */
export abstract class Valhalla {
  /** Resolves to null when there is no router to ask, or it has too much to do. */
  abstract ask(action: ValhallaAction, query: object): Promise<unknown>;
}

/** The router works, but has no answer for these points: one is off the graph, or out of reach. */
export class UnroutableError extends Error {}
