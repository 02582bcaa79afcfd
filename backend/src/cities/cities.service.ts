import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { findBuiltInCity, type City } from '@walkday/core';
import { Gazetteer } from './gazetteer/gazetteer';
import { LocalNames } from './local-names';

@Injectable()
export class CitiesService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CitiesService.name);
  private readonly stopping = new AbortController();
  private loading: Promise<Gazetteer> | undefined;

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
    return this.localNames.improve((await this.gazetteer()).search(query));
  }

  /** A built-in or searched city. A built-in one never waits for the index. */
  async findCity(id: string): Promise<City | undefined> {
    return findBuiltInCity(id) ?? (await this.gazetteer()).findById(id)?.city;
  }

  private gazetteer(): Promise<Gazetteer> {
    return (this.loading ??= Gazetteer.load(this.stopping.signal));
  }
}
