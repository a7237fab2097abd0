/** The colors that Apple and Google prescribe for a light sign-in button. */
export const providerColors = {
  apple: { fill: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  google: { fill: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
};

export const googleLogoColors = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
};
