import { createContext } from 'react';

/** False within whatever is drawn ahead of its tap, and so cannot be seen yet. */
export const InView = createContext(true);

/** True within an open sheet, and within the screens while no sheet covers them. */
export const InFront = createContext(true);

/** Within a sheet, an id that tells it from any other. */
export const Layer = createContext(null);
