import { useRelationship } from '@/queries/connections/relationships';
import type { ListingDetail } from '@crewfolk/contract/marketplace';

interface EnquiryState {
  isWaiting: boolean;
  /** The chat that the enquiry has reached, while the two are connected. */
  threadId: string | null;
}

/** The state of the viewer's own enquiry. It follows the live relationship, which changes before the listing is refetched. */
export function useEnquiryState({ poster, ownEnquiry }: ListingDetail): EnquiryState {
  const { connection, threadId = null } = useRelationship(poster) ?? {};
  return {
    isWaiting: connection === 'sent' && ownEnquiry?.isWaiting === true,
    threadId: ownEnquiry ? threadId : null,
  };
}
