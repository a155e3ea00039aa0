import { useIsProlonged } from '@/hooks/useIsProlonged';
import { joinDetails } from '@/lib/format';
import { useRelationship } from '@/queries/connections/relationships';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { IconText } from '../IconText';

// A line that came and went with every quick request would move the buttons under it.
const SLOW_REQUEST_MS = 1000;

/** For example "2 mutual connections · Follows you". */
export function RelationshipDetails({ person }: { person: RelatedPerson }): ReactNode {
  const { mutualCount = 0, followsYou = false, isSendingRequest = false } = useRelationship(person) ?? {};
  const isRequestSlow = useIsProlonged(isSendingRequest, SLOW_REQUEST_MS);
  const text = joinDetails([
    isRequestSlow && 'Sending your request…',
    mutualCount > 0 && formatCount(mutualCount, 'mutual connection'),
    followsYou && 'Follows you',
  ]);
  return text ? (
    <IconText icon="people-outline" color="secondary">
      {text}
    </IconText>
  ) : null;
}
