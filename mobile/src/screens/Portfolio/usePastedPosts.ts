import { addInstagramPosts } from '@/hooks/samples';
import { getErrorMessage, reportUnexpectedError } from '@/lib/errors';
import { showToast } from '@/store/toastStore';
import { findLinks } from '@crewfolk/contract/instagram/links';
import type { RejectedLink } from '@crewfolk/contract/instagram/posts';
import type { PasteResult } from '@crewfolk/contract/samples';
import { formatCount } from '@crewfolk/contract/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

interface PastedPosts {
  text: string;
  errorMessage: string | undefined;
  isSaving: boolean;
  /** The samples that were pasted on this screen, whether new or already listed. */
  sampleIds: string[];
  rejections: RejectedLink[];
  changeText: (text: string) => void;
  saveText: (text: string) => void;
  dismissRejection: (rejection: RejectedLink) => void;
}

// React Native has no paste event. Typing and autocorrect never add this many characters at once.
const MIN_PASTE_LENGTH = 15;

/** The state of the paste box: pasted links are saved at once, and text stays until it is saved. */
export function usePastedPosts(): PastedPosts {
  const [text, setText] = useState('');
  const [sampleIds, setSampleIds] = useState<string[]>([]);
  const [rejections, setRejections] = useState<RejectedLink[]>([]);

  function storeResults(results: PasteResult[], savedText: string): void {
    const saved = results.filter((result) => 'sample' in result);
    const rejected = results.filter((result) => 'refused' in result);
    const isSuperseded = (old: RejectedLink): boolean =>
      old.refused === 'no_link' || rejected.some(({ source }) => source === old.source);
    setSampleIds((ids) => [...ids, ...saved.map(({ sample }) => sample.id)]);
    setRejections((previous) => [...rejected, ...previous.filter((old) => !isSuperseded(old))]);
    if (rejected[0]?.refused !== 'no_link')
      setText((currentText) => currentText.replace(savedText, '').trim());

    const duplicateCount = saved.filter(({ isDuplicate }) => isDuplicate).length;
    if (duplicateCount > 0)
      showToast(`${formatCount(duplicateCount, 'post was', 'posts were')} already in your work`);
  }

  const { mutate, error, isPending } = useMutation({
    mutationFn: addInstagramPosts,
    onSuccess: storeResults,
    onError: reportUnexpectedError,
  });

  function saveText(newText: string): void {
    setText(newText);
    mutate(newText);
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
