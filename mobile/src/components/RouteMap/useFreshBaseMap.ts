import { useEffect } from 'react';
import { onForeground } from '../../device/foreground';
import { useAppDispatch } from '../../store/hooks';
import { loadBaseMap } from '../../store/map/mapSlice';

/** Asks the backend for the map's style when a map appears, and when the app comes back. */
export function useFreshBaseMap(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const load = () => void dispatch(loadBaseMap());
    load();
    return onForeground(load);
  }, [dispatch]);
}
