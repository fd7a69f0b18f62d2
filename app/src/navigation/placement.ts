import { createContext } from 'react';

/** `tab`: in the bottom bar and the sidebar. `sidebar`: in the sidebar only. */
export type Placement = 'tab' | 'sidebar';

/** Where the menus offer the screen that is being drawn, if they do. */
export const PlacementContext = createContext<Placement | undefined>(undefined);
