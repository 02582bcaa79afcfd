import { sketchRouteOf, type Trip } from '@walkday/core';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectExpectsTiles } from '../../store/map/mapSlice';
import { RouteSketch } from '../RouteSketch';
import { RouteMap } from './RouteMap';
import { useFreshBaseMap } from './useFreshBaseMap';

/**
 * A still picture of a trip: the map where there are tiles, else the sketch. Fills its parent. The
 * map's credits are links, so the parent must be neither a button nor an image.
 */
export function RoutePreview({ trip }: { trip: Trip }) {
  useFreshBaseMap();
  const expectsTiles = useAppSelector(selectExpectsTiles);
  const [tilesFailed, setTilesFailed] = useState(false);
  const sketch = useMemo(() => sketchRouteOf(trip), [trip]);
  return expectsTiles && !tilesFailed ? (
    <RouteMap trip={trip} interactive={false} onTilesFailed={() => setTilesFailed(true)} />
  ) : (
    <RouteSketch {...sketch} />
  );
}
