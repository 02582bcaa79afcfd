import { createContext, useContext } from 'react';

export const TextScaleContext = createContext(1);

/** How much larger than the default the traveller wants text: 2 at 200%. */
export const useTextScale = (): number => useContext(TextScaleContext);

/** True when rows should stack and ornaments give way to the text. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
