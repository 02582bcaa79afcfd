import { useWindowDimensions } from 'react-native';

/** The traveller's text size setting; 1 is the default. */
export const useSystemTextScale = (): number => useWindowDimensions().fontScale;
