import { createContext, useContext } from 'react';

/** False on a screen that is in another tab, or under another screen. */
export const InViewContext = createContext(true);

export const useIsInView = () => useContext(InViewContext);
