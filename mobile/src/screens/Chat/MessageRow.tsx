import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconText } from '@/components/IconText';
import { LinkedPosts } from '@/components/instagram/PostPreview';
import { LinkedText } from '@/components/LinkedText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/lib/format';
import { locateTextLinks } from '@/lib/textLinks';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { Message, Thread } from '@crewfolk/contract/chat';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentTile } from './AttachmentTile';
import { openAttachment } from './AttachmentViewer';
import { bubbleStyles } from './bubbleStyles';
import { DELETED_MESSAGE_TEXT, getSenderName, UNAVAILABLE_LISTING_TEXT } from './labels';
import { MembershipLine } from './MembershipLine';
import { showMessageMenu } from './messageMenus';

interface Props {
  thread: Thread;
  message: Message;
  /** The message above this one. */
  previous: Message | undefined;
}

function MessageContent({ thread, message }: Omit<Props, 'previous'>): ReactNode {
  const viewerId = useCurrentUser().id;
  const { body, attachment, listing, createdAt } = message;
  const isOwn = message.senderId === viewerId;
  const textColor = isOwn ? 'onPrimary' : 'text';
  const detailColor = isOwn ? 'onPrimary' : 'secondary';
  const isCaption = body !== '' && Boolean(attachment ?? listing);
  // A link is a control, so a body with links cannot be inside the options button.
  const hasLinks = locateTextLinks(body).length > 0;
  const hasPlainBody = body !== '' && !hasLinks;
  const openMenu = (): void => showMessageMenu(message, thread, viewerId);

  return (
    <>
      {listing && <ListingSummaryCard listing={listing} />}
      {attachment && (
        <AttachmentTile
          attachment={attachment}
          onPress={() => openAttachment(message)}
          onLongPress={openMenu}
        />
      )}
      {hasLinks && (
        <View style={styles.linkedBody}>
          <View style={[bubbleStyles.text, isCaption && styles.caption]}>
            <LinkedText text={body} color={textColor} onLongPress={openMenu} />
          </View>
          <LinkedPosts text={body} />
        </View>
      )}
      <Touchable
        accessibilityHint="Shows message options"
        onPress={openMenu}
        onLongPress={openMenu}
        style={[bubbleStyles.text, isCaption && hasPlainBody && styles.caption]}
      >
        {hasPlainBody && <AppText color={textColor}>{body}</AppText>}
        {!body && !attachment && !listing && (
          <IconText icon="briefcase-outline" color={detailColor}>
            {UNAVAILABLE_LISTING_TEXT}
          </IconText>
        )}
        <View style={bubbleStyles.footer}>
          <AppText variant="caption" color={detailColor}>
            {format(createdAt, 'p')}
          </AppText>
          {!hasPlainBody && <Icon name="ellipsis-horizontal" size={16} color={detailColor} />}
        </View>
      </Touchable>
    </>
  );
}

function MessageBubble({ thread, message }: Omit<Props, 'previous'>): ReactNode {
  const colors = useColors();
  const isOwn = message.senderId === useCurrentUser().id;
  const backgroundColor = isOwn && !message.deletedAt ? colors.primary : colors.card;

  return (
    <View
      style={[
        bubbleStyles.bubble,
        isOwn ? bubbleStyles.own : bubbleStyles.other,
        { backgroundColor, borderColor: colors.border },
      ]}
    >
      {message.deletedAt ? (
        <View style={bubbleStyles.text}>
          <IconText icon="trash-outline" color="secondary">
            {DELETED_MESSAGE_TEXT}
          </IconText>
        </View>
      ) : (
        <MessageContent thread={thread} message={message} />
      )}
    </View>
  );
}

export function MessageRow({ thread, message, previous }: Props): ReactNode {
  const { sender, senderId, membershipChange, createdAt } = message;
  const isOwn = senderId === useCurrentUser().id;
  const startsDay = !previous || !isSameDay(previous.createdAt, createdAt);
  const continuesPrevious = !startsDay && previous.senderId === senderId && !previous.membershipChange;
  const showsSender = !isOwn && thread.type !== 'direct' && !membershipChange && !continuesPrevious;

  return (
    <View>
      {startsDay && (
        <AppText variant="label" color="secondary" isCentered style={styles.day}>
          {formatDay(createdAt)}
        </AppText>
      )}
      {showsSender && (
        <AppText variant="detail" color="accent" numberOfLines={1} style={styles.sender}>
          {getSenderName(message, thread)}
        </AppText>
      )}
      {membershipChange ? (
        <MembershipLine person={sender} change={membershipChange} />
      ) : (
        <MessageBubble thread={thread} message={message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: SPACING.sm },
  linkedBody: { gap: SPACING.xs },
  day: { paddingVertical: SPACING.md },
  sender: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
