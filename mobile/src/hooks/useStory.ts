import type { Place, Story } from '@walkday/core';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadStory } from '../store/stories/storiesSlice';

/** The encyclopedia's story of a place, which adds to the place's own summary. Undefined without one. */
export function useStory(place: Place): Story | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(loadStory(place));
  }, [dispatch, place]);
  return useAppSelector(state => state.stories[place.id]);
}
