import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { BUILT_IN_CITIES, builtInNames, findBuiltInCity, foldName, type City } from '@walkday/core';
import { Gazetteer } from './gazetteer/gazetteer';
import { LocalNames } from './local-names';

function builtInCityNamed(query: string): City | undefined {
  const name = foldName(query);
  return BUILT_IN_CITIES.find(city => builtInNames(city).map(foldName).includes(name));
}

@Injectable()
export class CitiesService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CitiesService.name);
  private readonly stopping = new AbortController();
  private loading: Promise<Gazetteer> | undefined;
  private hasLoaded = false;

  constructor(private readonly localNames: LocalNames) {}

  /** The index is built behind the server's start, to be ready for the first search. */
  onApplicationBootstrap(): void {
    this.gazetteer().catch((error: unknown) => {
      if (!this.stopping.signal.aborted) {
        this.logger.error(`City search is unavailable: ${String(error)}`);
      }
    });
  }

  onModuleDestroy(): void {
    this.stopping.abort();
  }

  async search(query: string): Promise<City[]> {
    // In the server's first seconds, a built-in city's whole name needn't wait for its namesakes.
    const builtIn = this.hasLoaded ? undefined : builtInCityNamed(query);
    if (builtIn) {
      return [builtIn];
    }
    return this.localNames.improve((await this.gazetteer()).search(query));
  }

  /** A built-in or searched city. A built-in one never waits for the index. */
  async findCity(id: string): Promise<City | undefined> {
    return findBuiltInCity(id) ?? (await this.gazetteer()).findById(id)?.city;
  }

  private gazetteer(): Promise<Gazetteer> {
    this.loading ??= Gazetteer.load(this.stopping.signal).finally(() => {
      this.hasLoaded = true;
    });
    return this.loading;
  }
}
