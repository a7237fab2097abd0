import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_HEIGHT = 700;

/** Whether the screen is too short for the full-size figures and a useful map together. */
export function useIsCompact() {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}
