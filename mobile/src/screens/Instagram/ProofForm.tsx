import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { copyText, pasteText } from '@/components/clipboard';
import { ErrorText } from '@/components/forms/Field';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { describeOwnHandle } from '@/components/instagram/InstagramStatusRow';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { openThread } from '@/navigation/actions';
import { openExternalUrl } from '@/navigation/externalLinks';
import { enqueueMessage } from '@/queries/chat/outbox';
import { submitProof } from '@/queries/instagram';
import { useCurrentUser } from '@/queries/session/currentUser';
import { openSupportThread } from '@/queries/support';
import { RADIUS, SPACING } from '@/theme/layout';
import { instagramRoutes, type HandleChallenge } from '@crewfolk/contract/instagram';
import { buildProfileUrl } from '@crewfolk/contract/instagram/links';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

interface Props {
  challenge: HandleChallenge;
}

function SupportButton({ challenge: { instagramHandle, line } }: Props): ReactNode {
  async function sendMessage(): Promise<string> {
    const { id } = await openSupportThread({});
    enqueueMessage({
      threadId: id,
      body: `Please confirm my Instagram handle @${instagramHandle}. Its bio has my line: ${line}`,
    });
    return id;
  }

  const { startWrite, isPending } = useWrite<void, string>(sendMessage, {
    onSuccess: (threadId) => openThread(threadId),
  });

  function confirmBio(): void {
    showConfirmation({
      title: 'Is the line in your bio?',
      message: `Add “${line}” to your Instagram bio, and leave it there until Support replies.`,
      confirmLabel: 'Ask Support',
      cancelLabel: 'Not yet',
      onConfirm: startWrite,
    });
  }

  return (
    <Button
      variant="text"
      label="Private account? Ask Support to check"
      isLoading={isPending}
      onPress={confirmBio}
    />
  );
}

export function ProofForm({ challenge, onChangeHandle }: Props & { onChangeHandle: () => void }): ReactNode {
  const { instagramHandle, line, isChecking, failureMessage } = challenge;
  const user = useCurrentUser();
  const { form, submitForm } = useSchemaForm({
    schema: instagramRoutes.submitProof.schema,
    subject: 'Your post link',
    defaultValues: { text: '' },
    onSubmit: submitProof,
  });

  const footer = (
    <>
      <ErrorText message={failureMessage ?? undefined} />
      {isChecking ? (
        <Button label="Checking your post…" isLoading />
      ) : (
        <SubmitButton label="Confirm" onPress={submitForm} />
      )}
    </>
  );
  return (
    <FormProvider {...form}>
      <ScrollContent footer={footer}>
        <Card>
          <ListRow
            title={`@${instagramHandle}`}
            {...describeOwnHandle(user)}
            leading={<Icon name="logo-instagram" size={24} />}
            trailing={
              <IconButton
                variant="plain"
                icon="create-outline"
                label="Use another handle"
                onPress={onChangeHandle}
              />
            }
          />
        </Card>
        <View>
          <SectionHeader title="1 · Copy this line" />
          <Card style={styles.line}>
            <ListRow
              title={line}
              trailing={
                <IconButton
                  variant="plain"
                  icon="copy-outline"
                  label="Copy the line"
                  onPress={() => copyText(line, 'Line copied')}
                />
              }
            />
          </Card>
        </View>
        <View style={styles.step}>
          <SectionHeader title="2 · Add it to one of your posts" />
          <AppText color="secondary">
            Edit the caption of any public post. The line works for a day, and you can take it out again
            afterwards.
          </AppText>
          <Button
            variant="outline"
            icon="logo-instagram"
            label="Open Instagram"
            onPress={() => openExternalUrl(buildProfileUrl(instagramHandle))}
          />
        </View>
        <View>
          <SectionHeader title="3 · Paste that post's link" />
          <FormTextField
            name="text"
            label="Post link"
            placeholder="instagram.com/p/…"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitForm}
            trailing={
              <Button
                variant="text"
                label="Paste"
                onPress={() => pasteText((text) => form.setValue('text', text))}
              />
            }
          />
        </View>
        <SupportButton challenge={challenge} />
      </ScrollContent>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs, borderRadius: RADIUS.control },
  step: { gap: SPACING.sm },
});
