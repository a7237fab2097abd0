import { colors, mapColors } from './colors';

/** The color schemes of a shared image. */
export const posterThemes = {
  cobalt: {
    background: colors.cobalt,
    glow: '#ED7380',
    contour: colors.white,
    track: colors.white,
    text: colors.white,
    muted: '#D5DDFF',
  },
  midnight: {
    background: colors.ink,
    glow: colors.cobalt,
    contour: mapColors.route,
    track: colors.white,
    text: colors.white,
    muted: mapColors.route,
  },
  daylight: {
    background: '#F7F4EE',
    glow: '#FFB37A',
    contour: colors.cobalt,
    track: colors.cobalt,
    text: colors.ink,
    muted: '#61616B',
  },
};
