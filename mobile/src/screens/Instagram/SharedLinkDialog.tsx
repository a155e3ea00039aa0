import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/forms/Field';
import { LinkPreview } from '@/components/instagram/PostPreview';
import { Dialog } from '@/components/overlays/Dialog';
import { useWrite } from '@/hooks/useWrite';
import { getErrorMessage } from '@/lib/errors';
import { navigationRef, searchPeople } from '@/navigation/actions';
import { addInstagramPosts } from '@/queries/samples';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { buildProfileUrl, findLinks } from '@crewfolk/contract/instagram/links';
import { findPostLinks } from '@crewfolk/contract/instagram/posts';
import type { PasteResult } from '@crewfolk/contract/samples';
import { useState, type ReactNode } from 'react';
import { ChatChooser } from './ChatChooser';

function reportAddedPosts({ results }: { results: PasteResult[] }): void {
  const saved = results.find((result) => 'sample' in result);
  const rejection = results.find((result) => 'refused' in result);
  closeDialog();
  navigationRef.navigate('Portfolio');
  if (saved) showToast(saved.isDuplicate ? 'That post is already in your work' : 'Added to your work');
  else if (rejection) showToast(rejection.message);
}

function searchText(text: string): void {
  closeDialog();
  searchPeople(text);
}

/** Offers what can be done with text that another app shared. */
export function SharedLinkDialog({ text }: { text: string }): ReactNode {
  const [link] = findPostLinks(text);
  // A rebuilt link has no tracker, which could reveal who shared it.
  const [profileLink] = findLinks(text).flatMap((found) =>
    found.type === 'profile' ? buildProfileUrl(found.handle) : [],
  );
  const content = link?.url ?? profileLink ?? text;
  const { startWrite, isPending } = useWrite(addInstagramPosts, {
    onSuccess: reportAddedPosts,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const [errorMessage, setErrorMessage] = useState<string>();

  return (
    <Dialog title="Shared with Crewfolk">
      {link ? (
        <LinkPreview link={link} />
      ) : (
        <AppText color="secondary" numberOfLines={4}>
          {content}
        </AppText>
      )}
      <ErrorText message={errorMessage} />
      {link && (
        <Button
          icon="add"
          label="Add to my work"
          isLoading={isPending}
          onPress={() => startWrite({ text })}
        />
      )}
      <Button
        variant="outline"
        icon="search-outline"
        label={link ? 'Find who made it' : 'Find on Crewfolk'}
        onPress={() => searchText(content)}
      />
      <Button
        variant="outline"
        icon="chatbubble-outline"
        label="Send in a chat"
        onPress={() => openDialog(<ChatChooser body={content} />)}
      />
      <Button variant="text" label="Not now" onPress={closeDialog} />
    </Dialog>
  );
}
