import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the phone is too narrow for the regular layouts. */
export function useIsNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
