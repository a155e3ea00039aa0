import { formatShortDate } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { setFollowing, updateConnection } from '@/queries/connections/actions';
import { useRelationship } from '@/queries/connections/relationships';
import { reportUnexpectedError } from '@/services/errorReports';
import { runAction } from '@/store/toastStore';
import type { RelatedPerson, Relationship } from '@crewfolk/contract/people';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconText } from '../IconText';
import { showSentRequestMenu } from './personMenus';
import { acceptRequest, sendRequest } from './requestActions';

interface Props {
  person: RelatedPerson;
  /** The search that found them, from which the server explains the request. */
  searchQuery?: string;
  extraButtons?: ButtonProps[];
  /** `row` fills its width and `inline` does not. `connection` leaves out Follow, and `suggestion` is its quieter form. */
  layout?: 'row' | 'inline' | 'connection' | 'suggestion';
}

function runWithHaptic(action: () => Promise<void>): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(reportUnexpectedError);
  runAction(action);
}

function getFollowButton(person: RelatedPerson, { following }: Relationship): ButtonProps {
  const onPress = (): void => runWithHaptic(() => setFollowing(person, !following));
  return following
    ? { label: 'Following', variant: 'tonal', onPress }
    : { label: 'Follow', variant: 'outline', onPress };
}

function listConnectionButtons({ person, searchQuery }: Props, relationship: Relationship): ButtonProps[] {
  const { connection, canRequestAt, threadId } = relationship;
  switch (connection) {
    case 'none':
      return [
        {
          label: 'Connect',
          icon: 'person-add-outline',
          onPress: () => runWithHaptic(() => sendRequest(person, searchQuery)),
        },
      ];
    case 'sent':
      return [
        {
          label: 'Requested',
          variant: 'tonal',
          onPress: () => showSentRequestMenu(person, relationship),
        },
      ];
    case 'received':
      return [
        {
          label: 'Decline',
          variant: 'outline',
          onPress: () => runWithHaptic(() => updateConnection(person, 'decline')),
        },
        {
          label: 'Accept',
          onPress: () => runWithHaptic(() => acceptRequest(person)),
        },
      ];
    case 'connected':
      // After an optimistic accept, the thread's id arrives with the server's answer.
      return [
        {
          label: 'Message',
          icon: 'chatbubble-outline',
          isInert: !threadId,
          onPress: () => threadId && openThread(threadId),
        },
      ];
    case 'waiting':
      return canRequestAt
        ? [{ label: `Ask again on ${formatShortDate(canRequestAt)}`, variant: 'text', isInert: true }]
        : [];
  }
}

/** Follow and the connection's current action. It alone re-renders when the relationship changes. */
export function RelationshipButtons(props: Props): ReactNode {
  const { person, extraButtons = [], layout = 'row' } = props;
  const relationship = useRelationship(person);
  if (!relationship) {
    return (
      <IconText icon="eye-off-outline" color="secondary">
        This profile is no longer available.
      </IconText>
    );
  }

  const connectionButtons = listConnectionButtons(props, relationship);
  if (layout === 'row' || layout === 'inline') {
    return (
      <ButtonRow
        buttons={[getFollowButton(person, relationship), ...connectionButtons, ...extraButtons]}
        isCompact={layout === 'inline'}
      />
    );
  }
  const variant = layout === 'suggestion' || relationship.connection === 'connected' ? 'tonal' : undefined;
  return (
    <ButtonRow buttons={connectionButtons.map(({ icon, ...button }) => ({ variant, ...button }))} isCompact />
  );
}
