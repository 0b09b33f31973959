import { createStore } from 'zustand';

/** `due` from when the phone learns that its account was deleted, until the buyer has been told. */
export const farewell = createStore(() => ({ due: false }));
