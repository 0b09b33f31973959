import { useStore } from 'zustand';
import { connection } from '../../services/network/connection';

export const useOnline = () => useStore(connection, (state) => state.online);
