import { parseInstagramHandle } from '@crewfolk/contract/instagram/handles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from './TextField';

/** Bound to the form field `instagramHandle`. It shows the handle that it reads from a pasted link. */
export function InstagramHandleField({ label = 'Instagram (optional)' }: { label?: string }): ReactNode {
  const text = useWatch<{ instagramHandle: string | null }, 'instagramHandle'>({ name: 'instagramHandle' });
  const result = parseInstagramHandle(text ?? '');
  const isValid = 'handle' in result;
  return (
    <FormTextField
      name="instagramHandle"
      label={label}
      icon="logo-instagram"
      placeholder="@handle or profile link"
      autoCapitalize="none"
      autoCorrect={false}
      hint={isValid ? `Shown as @${result.handle}` : 'People who saw you on Instagram can find you by it.'}
    />
  );
}
