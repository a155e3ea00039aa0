import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { FormDialog } from '@/components/overlays/FormDialog';
import { PersonIdentity } from '@/components/people/PersonIdentity';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { SampleStrip } from '@/components/samples/SampleStrip';
import { Touchable } from '@/components/Touchable';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import { openProfile, openViewer } from '@/navigation/actions';
import { useRelationship } from '@/queries/connections/relationships';
import { sendInvitations } from '@/queries/groups/invitations';
import { addToShortlist, removeFromShortlist } from '@/queries/shortlists';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { runAction, showToast } from '@/store/toastStore';
import { SPACING } from '@/theme/layout';
import { MAX_NOTE_LENGTH } from '@crewfolk/contract/connections';
import type { InviteState } from '@crewfolk/contract/groups';
import type { ConnectionState } from '@crewfolk/contract/people';
import { shortlistRoutes, type ShortlistedPerson } from '@crewfolk/contract/shortlists';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  person: ShortlistedPerson;
  shortlistId: string;
  groupId: string | null | undefined;
  listId: string;
}

const CONNECTION_LABELS: Partial<Record<ConnectionState, string>> = {
  sent: 'Asked',
  received: 'Asked you',
  connected: 'Accepted',
};
const INVITE_LABELS: Partial<Record<InviteState, string>> = {
  invited: 'Invited to the group',
  member: 'In the group',
};

function PrivateNoteDialog({ person, shortlistId }: Pick<Props, 'person' | 'shortlistId'>): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: shortlistRoutes.addPerson.schema,
    subject: 'Your private note',
    defaultValues: { id: shortlistId, userId: person.id, note: person.note ?? '' },
    onSubmit: addToShortlist,
    onSuccess: closeDialog,
  });
  return (
    <FormDialog
      title={`Your note on ${getFirstName(person)}`}
      form={form}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <FormTextField
        name="note"
        label="Only you see this"
        placeholder="Dates, rate, kit"
        multiline
        autoFocus
        characterLimit={MAX_NOTE_LENGTH}
      />
    </FormDialog>
  );
}

async function removeWithUndo({ person, shortlistId }: Props): Promise<void> {
  const entry = { id: shortlistId, userId: person.id };
  await removeFromShortlist(entry);
  showToast(`${getFirstName(person)} is off this list`, [
    { label: 'Undo', onPress: () => runAction(() => addToShortlist({ ...entry, note: person.note })) },
  ]);
}

export const ShortlistedPersonCard = memo(function ShortlistedPersonCard(props: Props): ReactNode {
  const { person, groupId, listId } = props;
  const { id, displayName, city, note, inviteState } = person;
  const { connection = 'none' } = useRelationship(person) ?? {};
  const isConnected = connection === 'connected';
  const status = (inviteState && INVITE_LABELS[inviteState]) ?? CONNECTION_LABELS[connection];
  const details = (
    <>
      {city && status ? `${city} · ` : city}
      <AppText variant="detail" color={isConnected ? 'success' : 'secondary'}>
        {status}
      </AppText>
    </>
  );

  return (
    <Card role="article" aria-label={displayName} style={styles.card}>
      <PersonIdentity person={person} details={details} onPress={() => openProfile(id)}>
        {groupId && isConnected && inviteState === 'invitable' ? (
          <Button
            label="Invite"
            onPress={() => runAction(() => sendInvitations({ id: groupId, userIds: [id] }))}
          />
        ) : (
          <RelationshipButtons person={person} layout="connection" />
        )}
      </PersonIdentity>
      <SampleStrip
        person={person}
        onOpenSample={(sampleId) => openViewer({ userId: id, sampleId, listId })}
      />
      <View style={styles.footer}>
        <Touchable
          accessibilityHint="Edits your private note"
          onPress={() => openDialog(<PrivateNoteDialog {...props} />)}
          style={styles.note}
        >
          <IconText icon="create-outline" color="secondary" numberOfLines={4}>
            {note ?? 'Add a private note'}
          </IconText>
        </Touchable>
        <IconButton
          variant="plain"
          icon="close"
          label={`Remove ${displayName}`}
          onPress={() => runAction(() => removeWithUndo(props))}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 12, paddingBottom: 0 },
  footer: { flexDirection: 'row', marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  note: { flex: 1 },
});
