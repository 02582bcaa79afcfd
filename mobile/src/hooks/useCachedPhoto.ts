import { useEffect, useState } from 'react';
import { cachePhoto, peekPhoto } from '../device/photoCache';

/** A photo's local uri: undefined while it is being fetched, null when there is none to show. */
export function useCachedPhoto(cityId: string, url: string): string | null | undefined {
  const [fetched, setFetched] = useState<{ url: string; uri: string | null }>();
  const known = url ? peekPhoto(cityId, url) : null;
  useEffect(() => {
    let wanted = true;
    if (known === undefined) {
      void cachePhoto(cityId, url).then(uri => wanted && setFetched({ url, uri }));
    }
    return () => {
      wanted = false;
    };
  }, [cityId, known, url]);
  if (known !== undefined) {
    return known;
  }
  return fetched?.url === url ? fetched.uri : undefined;
}
