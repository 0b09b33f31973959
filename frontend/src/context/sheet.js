import { createContext } from 'react';

/** False while a sheet is only drawn ahead of its tap. */
export const SheetOpen = createContext(true);

/** False until a sheet has opened and risen. Its reads, and what is below its fold, wait for that. */
export const SheetSettled = createContext(true);
