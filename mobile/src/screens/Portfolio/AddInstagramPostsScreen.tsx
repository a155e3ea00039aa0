import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorText } from '@/components/forms/Field';
import { TextInputBox } from '@/components/forms/TextInputBox';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { getSampleTitle } from '@/lib/samples';
import type { ScreenProps } from '@/navigation/types';
import { useOwnProfile } from '@/queries/profiles';
import { runAction, showToast } from '@/store/toastStore';
import { getStringAsync, hasStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmSampleRemoval } from './confirmSampleRemoval';
import { RejectedLinkRow } from './RejectedLinkRow';
import { SampleRow } from './SampleRow';
import { usePastedPosts } from './usePastedPosts';

export function AddInstagramPostsScreen({ navigation }: ScreenProps<'AddInstagramPosts'>): ReactNode {
  const { text, errorMessage, isSaving, sampleIds, rejections, changeText, saveText, dismissRejection } =
    usePastedPosts();
  const ownSamples = useOwnProfile().data?.samples ?? [];
  const samples = ownSamples.filter(({ id }) => sampleIds.includes(id));
  const hasText = text.trim() !== '';
  useDiscardConfirmation({ isDirty: hasText, isSubmitting: false });

  async function pasteFromClipboard(): Promise<void> {
    const clipboardText = await getStringAsync();
    // iOS returns an empty string when its prompt is denied. `hasStringAsync` does not prompt.
    const isDenied = clipboardText === '' && (await hasStringAsync());
    if (isDenied) showToast("Pasting wasn't allowed. Press and hold the box, then choose Paste.");
    else if (clipboardText.trim()) saveText(clipboardText);
    else showToast('Nothing to paste. Copy a link in Instagram first.');
  }

  const doneLabel = samples.length > 0 ? `Done · ${samples.length} added` : 'Done';
  return (
    <Screen header={<ScreenHeader title="Add Instagram posts" />}>
      <ScrollContent footer={<Button label={doneLabel} onPress={() => navigation.goBack()} />}>
        <View style={styles.stack}>
          <TextInputBox
            aria-label="Instagram links"
            placeholder="Paste one link or many. Text around them is fine."
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={changeText}
          />
          <ErrorText message={errorMessage} />
          {isSaving && (
            <IconText icon="cloud-upload-outline" color="secondary">
              Saving your links…
            </IconText>
          )}
          {hasText ? (
            <Button variant="tonal" icon="add" label="Add these links" onPress={() => saveText(text)} />
          ) : (
            <Button
              variant="outline"
              icon="clipboard-outline"
              label="Paste from clipboard"
              onPress={() => runAction(pasteFromClipboard)}
            />
          )}
        </View>
        <View style={styles.stack}>
          {rejections.map((rejection, index) => (
            <RejectedLinkRow
              key={index}
              rejection={rejection}
              onDismiss={() => dismissRejection(rejection)}
            />
          ))}
          {samples.map((sample) => (
            <SampleRow
              key={sample.id}
              sample={sample}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={`Remove ${getSampleTitle(sample)}`}
                  onPress={() => confirmSampleRemoval(sample)}
                />
              }
            />
          ))}
          {samples.length + rejections.length === 0 && (
            <EmptyState
              icon="logo-instagram"
              title="Your portfolio in one paste"
              message="In Instagram, open a post or reel, tap Share, then Copy link. Crewfolk never signs in to your Instagram."
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
});
