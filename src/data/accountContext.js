import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const AccountContext = createContext(null);

/** @returns {ReturnType<typeof import('./services').createServices>} */
export function useServices() {
  return useContext(ServicesContext);
}

/** @returns {import('./account').Account} The services of the signed-in user. */
export function useAccount() {
  return useContext(AccountContext);
}
