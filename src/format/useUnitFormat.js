import { createContext, useContext } from 'react';
import { createUnitFormat } from './units';

const UNIT_FORMATS = { km: createUnitFormat('km'), mi: createUnitFormat('mi') };

export const UnitsContext = createContext('km');

/** The formatter for the signed-in user's units. */
export function useUnitFormat() {
  return UNIT_FORMATS[useContext(UnitsContext)];
}
