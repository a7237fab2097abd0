export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, page: 16, section: 24 };

export const radii = { tile: 12, row: 16, card: 22, sheet: 28, map: 36, full: 999 };

export const MIN_TARGET_SIZE = 44;

export const shadows = {
  primary: { boxShadow: '0 6px 18px rgba(39, 77, 211, 0.38)' },
  raised: { boxShadow: '0 2px 8px rgba(17, 18, 22, 0.10)' },
  floating: { boxShadow: '0 8px 24px rgba(17, 18, 22, 0.28)' },
};

export const SPRING = { damping: 26, stiffness: 280, mass: 0.9 };
