import { createContext } from 'react';

/** Holds `openLink(url)`, with which a screen opens one of the app's deep links. */
export const OpenLinkContext = createContext(null);
