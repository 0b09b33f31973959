import { QueryClient } from '@tanstack/react-query';

/** The one cache that every read goes through. offlineCache.js saves it and keeps it within bounds. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, because they are how we learn that we are back online.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnReconnect: false },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});
