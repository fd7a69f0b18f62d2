import { createContext } from 'react';

/** False inside a screen that lies behind another. */
export const InFront = createContext(true);
