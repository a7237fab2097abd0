import { colors } from './colors';

/** The colors that a crew can choose. White text has a contrast of at least 4.5:1 on each. */
export const crewGradients = {
  cobalt: { from: colors.cobalt, to: colors.violet },
  graphite: { from: colors.charcoal, to: '#44485A' },
  forest: { from: '#047857', to: '#134E4A' },
  ocean: { from: '#0E7490', to: '#1E40AF' },
  ember: { from: '#C2410C', to: '#9F1239' },
  berry: { from: '#BE185D', to: '#6D28D9' },
};
