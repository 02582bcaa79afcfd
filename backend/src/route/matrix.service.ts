import { Injectable } from '@nestjs/common';
import { estimateMeters, minutesToWalk, type LatLon, type WalkMatrix } from '@walkday/core';
import { isRouted, StreetRouter, type Routed } from './street-router';

type Stop = LatLon & { index: number };
type Cell = { minutes: number; meters: number; estimated: boolean };

function estimateCell(from: LatLon, to: LatLon): Cell {
  const meters = estimateMeters(from, to);
  return { minutes: minutesToWalk(meters), meters: Math.round(meters), estimated: from !== to };
}

@Injectable()
export class MatrixService {
  constructor(private readonly router: StreetRouter) {}

  /** A pair that can't be routed is estimated, and the others stay routed. */
  async matrix(points: readonly LatLon[]): Promise<WalkMatrix> {
    const stops = points.map((point, index) => ({ ...point, index }));
    const cells = stops.map(from => stops.map(to => estimateCell(from, to)));

    // Valhalla refuses a whole matrix for one bad point, so narrow down until it accepts.
    if ((await this.fill(cells, stops)) === 'unroutable') {
      const onGraph = await this.keepOnGraph(stops);
      if (onGraph.length === stops.length || (await this.fill(cells, onGraph)) === 'unroutable') {
        for (const region of await this.splitIntoRegions(onGraph)) {
          await this.fill(cells, region);
        }
      }
    }
    return {
      minutes: cells.map(row => row.map(cell => cell.minutes)),
      meters: cells.map(row => row.map(cell => cell.meters)),
      estimated: cells.map(row => row.map(cell => cell.estimated)),
    };
  }

  /** Overwrites the estimates among `stops` with routed walks. */
  private async fill(cells: Cell[][], stops: Stop[]): Promise<Routed<'filled'>> {
    const table = stops.length < 2 ? [] : await this.router.table(stops);
    if (!isRouted(table)) {
      return table;
    }
    stops.forEach((from, row) =>
      stops.forEach((to, column) => {
        const walk = table[row]?.[column];
        const cell = cells[from.index]?.[to.index];
        if (walk && cell && from !== to) {
          Object.assign(cell, walk, { estimated: false });
        }
      }),
    );
    return 'filled';
  }

  private async keepOnGraph(stops: Stop[]): Promise<Stop[]> {
    const onGraph = await this.router.areOnGraph(stops);
    return isRouted(onGraph) ? stops.filter(stop => onGraph[stop.index]) : [];
  }

  /** Groups the stops that can be walked between, such as a mainland's and an island's. */
  private async splitIntoRegions([first, ...others]: Stop[]): Promise<Stop[][]> {
    if (!first) {
      return [];
    }
    const walks = await Promise.all(others.map(stop => this.router.legs([first, stop])));
    const near = others.filter((_, index) => Array.isArray(walks[index]));
    const apart = others.filter((_, index) => walks[index] === 'unroutable');
    return [[first, ...near], ...(await this.splitIntoRegions(apart))];
  }
}
