import { useRecovery } from '@/hooks/useRecovery';
import { useWrite } from '@/hooks/useWrite';
import { getErrorMessage } from '@/lib/errors';
import { addInstagramPosts } from '@/queries/samples';
import { showToast } from '@/store/toastStore';
import { ApiError } from '@crewfolk/contract/errors';
import { findLinks } from '@crewfolk/contract/instagram/links';
import type { RejectedLink } from '@crewfolk/contract/instagram/posts';
import { formatCount } from '@crewfolk/contract/text';
import { useState } from 'react';

export interface PastedPosts {
  text: string;
  errorMessage: string | undefined;
  isSaving: boolean;
  /** The samples that were added on this screen. */
  sampleIds: string[];
  rejections: RejectedLink[];
  changeText: (text: string) => void;
  saveText: (text: string) => void;
  dismissRejection: (rejection: RejectedLink) => void;
}

// React Native has no paste event. Typing and autocorrect never add this many characters at once.
const MIN_PASTE_LENGTH = 15;

/** Puts new rejections first, with all links over the sample limit as one row. */
function mergeRejections(previous: RejectedLink[], latest: RejectedLink[]): RejectedLink[] {
  const overLimit = latest.filter(({ refused }) => refused === 'sample_limit');
  const hint = `${formatCount(overLimit.length, 'post')} didn't fit. Remove some samples to make room.`;
  const isCurrent = (old: RejectedLink): boolean =>
    old.refused !== 'no_link' && latest.every(({ source }) => source !== old.source);
  return [
    ...overLimit.slice(0, 1).map((rejection) => ({ ...rejection, hint })),
    ...latest.filter((rejection) => !overLimit.includes(rejection)),
    ...previous.filter(isCurrent),
  ];
}

/** The state of the paste box. Pasted links leave it to be saved at once, and return to it if that fails. */
export function usePastedPosts(): PastedPosts {
  const { restored, offerRecovery } = useRecovery<string>('Your links');
  const [text, setText] = useState(restored?.draft ?? '');
  const [error, setError] = useState(restored?.error);
  const [sampleIds, setSampleIds] = useState<string[]>([]);
  const [rejections, setRejections] = useState<RejectedLink[]>([]);

  function restoreText(unsavedText: string): void {
    setText((current) => (current.includes(unsavedText) ? current : `${unsavedText}\n${current}`.trim()));
  }

  const { startWrite, isPending } = useWrite(addInstagramPosts, {
    onSuccess({ results }, input) {
      const saved = results.filter((result) => 'sample' in result);
      const rejected = results.filter((result) => 'refused' in result);
      const newIds = saved.filter(({ isDuplicate }) => !isDuplicate).map(({ sample }) => sample.id);
      setSampleIds((ids) => [...ids, ...newIds]);
      setRejections((previous) => mergeRejections(previous, rejected));
      if (rejected[0]?.refused === 'no_link') restoreText(input.text);

      const duplicateCount = saved.length - newIds.length;
      if (duplicateCount > 0)
        showToast(`${formatCount(duplicateCount, 'post was', 'posts were')} already in your work`);
    },
    onError(saveError, input) {
      setError(saveError);
      restoreText(input.text);
    },
    onLateSuccess({ results }, input) {
      const rejection = results.find((result) => 'refused' in result);
      if (rejection) offerRecovery(new ApiError(422, rejection.refused, rejection.message), input.text);
    },
    onLateError: (saveError, input) => offerRecovery(saveError, input.text),
  });

  function saveText(newText: string): void {
    setText('');
    setError(undefined);
    startWrite({ text: newText });
  }

  function changeText(newText: string): void {
    const isPaste = newText.length - text.length >= MIN_PASTE_LENGTH;
    if (isPaste && findLinks(newText).length > 0) saveText(newText);
    else setText(newText);
  }

  return {
    text,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isSaving: isPending,
    sampleIds,
    rejections,
    changeText,
    saveText,
    dismissRejection: (rejection) =>
      setRejections((previous) => previous.filter((item) => item !== rejection)),
  };
}
