import { Injectable, Logger } from '@nestjs/common';
import type { LatLon, Leg } from '@walkday/core';
import { ZodError } from 'zod';
import { locateAnswer, matrixAnswer, routeAnswer } from './valhalla/answers';
import { matrixQuery, routeQuery } from './valhalla/queries';
import { toLeg, toMeters, toMinutes } from './valhalla/to-leg';
import { UnroutableError, Valhalla, type ValhallaAction } from './valhalla/valhalla';

export interface Walk {
  minutes: number;
  meters: number;
}

/** After `unroutable`, fewer points may still get an answer. After `unavailable`, none will. */
export type Routed<T> = T | 'unroutable' | 'unavailable';

export const isRouted = <T>(result: Routed<T>): result is T =>
  result !== 'unroutable' && result !== 'unavailable';

/** Asks Valhalla, wherever it runs, and gives its answers in our own terms. It never throws. */
@Injectable()
export class StreetRouter {
  private readonly logger = new Logger('Router');
  private failing = false;

  constructor(private readonly valhalla: Valhalla) {}

  legs(points: readonly LatLon[]): Promise<Routed<Leg[]>> {
    return this.ask('route', routeQuery(points), answer =>
      routeAnswer.parse(answer).trip.legs.map(toLeg),
    );
  }

  /** Indexed `[from][to]`, with null where no path joins a pair. */
  table(points: readonly LatLon[]): Promise<Routed<(Walk | null)[][]>> {
    return this.ask('sources_to_targets', matrixQuery(points), answer => {
      const { durations, distances } = matrixAnswer.parse(answer).sources_to_targets;
      return durations.map((row, from) =>
        row.map((seconds, to) => {
          const kilometers = distances[from]?.[to] ?? null;
          return seconds === null || kilometers === null
            ? null
            : { minutes: toMinutes(seconds), meters: toMeters(kilometers) };
        }),
      );
    });
  }

  /** Whether each point has a street or path near it. */
  areOnGraph(points: readonly LatLon[]): Promise<Routed<boolean[]>> {
    return this.ask('locate', routeQuery(points), answer =>
      locateAnswer.parse(answer).map(({ edges }) => Boolean(edges?.length)),
    );
  }

  private async ask<T>(
    action: ValhallaAction,
    query: object,
    read: (answer: unknown) => T,
  ): Promise<Routed<T>> {
    try {
      const answer = await this.valhalla.ask(action, query);
      const result = answer === null ? 'unavailable' : read(answer);
      this.failing = false;
      return result;
    } catch (error) {
      if (error instanceof UnroutableError) {
        return 'unroutable';
      }
      // Once per outage, and the message alone: the error itself holds the request's positions.
      if (!this.failing) {
        const reason =
          error instanceof ZodError ? 'the answer is not one of Valhalla' : String(error);
        this.logger.warn(`Walking times are estimated until the router works again: ${reason}`);
      }
      this.failing = true;
      return 'unavailable';
    }
  }
}
