import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** @returns {import('./platform/types').Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
