/** Colors that are the same on light and dark surfaces. */
export const colors = {
  white: '#FFFFFF',
  ink: '#111216',
  charcoal: '#191B20',
  slate: '#383B4A',
  navy: '#1F2F7A',
  cobalt: '#274DD3',
  violet: '#7C3AED',
  deepViolet: '#38206B',
  green: '#10B981',
  orange: '#FF5E00',
  red: '#EF4444',
  amber: '#FBBF24',
  tabBar: '#202125',
  scrim: 'rgba(8, 9, 12, 0.6)',
  mapOverlay: 'rgba(17, 18, 22, 0.82)',
};

export const modeColors = { run: colors.cobalt, walk: colors.green, ride: colors.orange };

export const mapColors = {
  land: '#1A2030',
  park: '#163630',
  water: '#142A5C',
  path: '#2A5246',
  minorRoad: '#2A3247',
  majorRoad: '#3D4762',
  label: '#9A9BA3',
  route: '#8FA4FF',
  halo: 'rgba(91, 123, 255, 0.26)',
  modes: { run: colors.white, walk: colors.green, ride: '#FF8A47' },
};

/** Backgrounds for white initials; each has a contrast of at least 4.5:1. */
export const avatarColors = ['#274DD3', '#C2410C', '#047857', '#7C3AED', '#BE185D', '#0E7490'];

export const headerGlowColors = ['#336BF2', '#B066DB', '#ED7380'];

export const medalColors = {
  gold: { stops: ['#FBE7A1', '#E3AD36', '#A96F12'], text: '#4A2F04' },
  cobalt: { stops: ['#8FA4FF', '#3558E0', '#172A8C'], text: colors.white },
  graphite: { stops: ['#7B8090', '#383B47', '#15161B'], text: colors.white },
  violet: { stops: ['#C4A5FF', '#7C3AED', '#43198F'], text: colors.white },
  emerald: { stops: ['#5EE0AE', '#058760', '#04432F'], text: colors.white },
  locked: { stops: ['#F1F1F3', '#E0E0E4', '#CDCDD3'], text: '#61616B' },
};

export const palettes = {
  light: {
    tone: 'light',
    page: '#FAFAFA',
    card: colors.white,
    border: '#ECECEC',
    fill: '#F1F0F0',
    track: 'rgba(17, 18, 22, 0.06)',
    selected: colors.white,
    text: '#1A1A1A',
    muted: '#61616B',
    inverse: colors.white,
    neutralGraphic: '#AAB4CF',
    accent: colors.cobalt,
    accentGraphic: colors.cobalt,
    accentFill: '#E6EAFB',
    success: '#047857',
    successFill: '#DCF5E7',
    warning: '#92400E',
    warningFill: '#FDEED3',
    danger: '#B91C1C',
    dangerFill: '#FDE8E8',
  },
  dark: {
    tone: 'dark',
    page: colors.ink,
    card: colors.charcoal,
    border: 'rgba(255, 255, 255, 0.08)',
    fill: 'rgba(255, 255, 255, 0.09)',
    track: 'rgba(255, 255, 255, 0.09)',
    selected: colors.slate,
    text: colors.white,
    muted: '#9A9BA3',
    inverse: colors.ink,
    neutralGraphic: '#686970',
    accent: '#8FA4FF',
    accentGraphic: '#5B7BFF',
    accentFill: 'rgba(91, 123, 255, 0.16)',
    success: '#34D399',
    successFill: 'rgba(52, 211, 153, 0.14)',
    warning: colors.amber,
    warningFill: 'rgba(251, 191, 36, 0.14)',
    danger: '#F87171',
    dangerFill: 'rgba(248, 113, 113, 0.14)',
  },
};
