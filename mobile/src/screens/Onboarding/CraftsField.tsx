import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { DisciplinesField } from '@/components/forms/DisciplinesField';
import { Field } from '@/components/forms/Field';
import { formatHashtags } from '@/components/forms/HashtagsField';
import { toggleItem } from '@/lib/lists';
import { convertCraftToHashtag, DISCIPLINE_CRAFTS } from '@crewfolk/contract/crafts';
import { DISCIPLINE_LABELS, type Discipline } from '@crewfolk/contract/disciplines';
import type { NewUser } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

/** Bound to the form fields `disciplines` and `hashtags`: each chosen discipline offers its crafts as hashtags. */
export function CraftsField(): ReactNode {
  const disciplines = useWatch<NewUser, 'disciplines'>({ name: 'disciplines' });
  const { field, fieldState } = useController<{ hashtags: string[] }, 'hashtags'>({ name: 'hashtags' });

  // A discipline starts with its first, most general hashtag, and takes its hashtags with it when removed.
  function handleDisciplineToggle(discipline: Discipline): void {
    const hashtags = DISCIPLINE_CRAFTS[discipline].map(convertCraftToHashtag);
    const otherHashtags = field.value.filter((hashtag) => !hashtags.includes(hashtag));
    field.onChange(
      disciplines.includes(discipline) ? otherHashtags : [...otherHashtags, ...hashtags.slice(0, 1)],
    );
  }

  function renderChip(craft: string): ReactNode {
    const hashtag = convertCraftToHashtag(craft);
    return (
      <Chip
        key={craft}
        variant="toggle"
        label={craft}
        isSelected={field.value.includes(hashtag)}
        onPress={() => field.onChange(toggleItem(field.value, hashtag))}
      />
    );
  }

  return (
    <>
      <DisciplinesField onToggle={handleDisciplineToggle} />
      {disciplines.map((discipline) => (
        <Field key={discipline} label={`What kind of ${DISCIPLINE_LABELS[discipline].toLowerCase()}?`}>
          <ChipGroup>{DISCIPLINE_CRAFTS[discipline].map(renderChip)}</ChipGroup>
        </Field>
      ))}
      {field.value.length > 0 && (
        <Field label="Your hashtags" error={fieldState.error?.message}>
          <AppText color="accent">{formatHashtags(field.value)}</AppText>
        </Field>
      )}
    </>
  );
}
