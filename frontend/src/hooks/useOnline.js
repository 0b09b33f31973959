import { useStore } from 'zustand';
import { connection } from '../services/connection';

export const useOnline = () => useStore(connection, (state) => state.online);
