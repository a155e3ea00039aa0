import { setFollowing, updateConnection } from '@/hooks/relationships/actions';
import { useRelationship } from '@/hooks/relationships/cache';
import { reportUnexpectedError, runAction } from '@/lib/errors';
import { formatShortDate } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import type { RelatedPerson, Relationship } from '@crewfolk/contract/people';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { create } from 'zustand';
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
}

const DOUBLE_TAP_INTERVAL_MS = 500;

// A connection tap puts a different button under the finger, so the second tap of a double tap is ignored.
// An answered request also leaves its list and the next one moves up, so an answer guards every card.
const ALL_PEOPLE = 'all';
const useTapGuardStore = create<{ guardedId: string | null }>(() => ({ guardedId: null }));
let tapGuardTimer: ReturnType<typeof setTimeout> | undefined;

function runWithHaptic(action: () => Promise<void>): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(reportUnexpectedError);
  runAction(action);
}

function runConnectionAction(guardedId: string, action: () => Promise<void>): void {
  runWithHaptic(action);
  useTapGuardStore.setState({ guardedId });
  clearTimeout(tapGuardTimer);
  tapGuardTimer = setTimeout(() => useTapGuardStore.setState({ guardedId: null }), DOUBLE_TAP_INTERVAL_MS);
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
          onPress: () => runConnectionAction(person.id, () => sendRequest(person, searchQuery)),
        },
      ];
    case 'sent':
      return [
        {
          label: 'Requested',
          icon: 'time-outline',
          variant: 'tonal',
          onPress: () => showSentRequestMenu(person, relationship),
        },
      ];
    case 'received':
      return [
        {
          label: 'Decline',
          variant: 'outline',
          onPress: () => runConnectionAction(ALL_PEOPLE, () => updateConnection(person, 'decline')),
        },
        {
          label: 'Accept',
          onPress: () => runConnectionAction(ALL_PEOPLE, () => acceptRequest(person)),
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
  const { person, extraButtons = [] } = props;
  const relationship = useRelationship(person);
  const isGuarded = useTapGuardStore(({ guardedId }) => guardedId === person.id || guardedId === ALL_PEOPLE);
  if (!relationship) {
    return (
      <IconText icon="eye-off-outline" color="secondary">
        This profile is no longer available.
      </IconText>
    );
  }

  const buttons = [
    getFollowButton(person, relationship),
    ...listConnectionButtons(props, relationship),
    ...extraButtons,
  ];
  return (
    <ButtonRow buttons={buttons.map((button) => ({ ...button, isInert: button.isInert || isGuarded }))} />
  );
}
