import type { Place } from '../model/place';
import { DECK_FILES } from './deckFiles';
import { placeFromStarter, type StarterRecord } from './starterRecord';

/** A built-in city's bundled places, best first. Any other city has none. */
export async function loadStarterDeck(cityId: string): Promise<Place[]> {
  const file = await DECK_FILES.get(cityId)?.();
  // Tests check every file against the schema, so the phone doesn't.
  const records = (file?.default ?? []) as StarterRecord[];
  return records.map(record => placeFromStarter(cityId, record));
}
