import { useInfiniteQuery } from '@tanstack/react-query';
import { keys } from '../../services/cache/queries';
import { server } from '../../services/network/server';
import { paged } from '../reads/paged';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

/** The buyer's messages to the supplier, newest first, and how many replies they have had. */
export function useEnquiries() {
  const query = useRefetchOnFocus(useInfiniteQuery(paged(keys.enquiries, {}, server.getEnquiries)));
  const enquiries = query.data?.pages.flatMap((page) => page.items) ?? [];
  return { query, replyCount: enquiries.flatMap((enquiry) => enquiry.replies).length };
}
