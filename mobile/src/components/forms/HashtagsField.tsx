import { MAX_HASHTAG_COUNT, splitHashtags } from '@crewfolk/contract/hashtags';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from './TextField';

/** The text that `HashtagsField` holds for a list of hashtags. */
export function formatHashtags(hashtags: string[]): string {
  return hashtags.map((hashtag) => `#${hashtag}`).join(' ');
}

/** Bound to the form field `hashtags`, as text; the contract's schema splits it. */
export function HashtagsField(): ReactNode {
  const text = useWatch<{ hashtags: string }, 'hashtags'>({ name: 'hashtags' });
  return (
    <FormTextField
      name="hashtags"
      label="Hashtags"
      placeholder="#streetdance #musicvideo"
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      hint={`${splitHashtags(text).length} of ${MAX_HASHTAG_COUNT}, separated by spaces`}
    />
  );
}
