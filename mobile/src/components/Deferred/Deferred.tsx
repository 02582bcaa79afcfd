import { useDeferredValue, type ReactNode } from 'react';

/**
 * Lets its children update a moment late, a slice at a time between frames. A change in the store
 * is otherwise drawn in one piece, in the very frame that a gesture or an animation needs.
 */
export const Deferred = ({ children }: { children: ReactNode }) => useDeferredValue(children);
