import { Chip, ChipGroup } from '@/components/Chip';
import { CityField } from '@/components/forms/CityField';
import { DisciplinesField } from '@/components/forms/DisciplinesField';
import { Field } from '@/components/forms/Field';
import { formatHashtags, HashtagsField } from '@/components/forms/HashtagsField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { ScrollContent } from '@/components/ScrollContent';
import { ToggleRow } from '@/components/ToggleRow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { MAX_DESCRIPTION_LENGTH } from '@crewfolk/contract/catalog';
import {
  listingRoutes,
  MAX_LISTING_TITLE_LENGTH,
  type Listing,
  type ListingInput,
  type ListingKind,
} from '@crewfolk/contract/marketplace';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { RateFields } from './RateFields';

interface Props {
  /** The initial values. */
  listing: ListingInput;
  submitLabel: string;
  onSubmit: (input: ListingInput, clientId: string) => Promise<Listing>;
  onSuccess: (listing: Listing) => void;
}

const KIND_CHOICES: Record<ListingKind, string> = { gig: "Gig: I'm hiring", service: 'Service: hire me' };

function KindField(): ReactNode {
  const { field, fieldState } = useController<ListingInput, 'kind'>({ name: 'kind' });
  return (
    <Field label="What are you posting?" error={fieldState.error?.message}>
      <ChipGroup>
        {Object.entries(KIND_CHOICES).map(([kind, label]) => (
          <Chip
            key={kind}
            variant="toggle"
            label={label}
            isSelected={field.value === kind}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function RemoteField(): ReactNode {
  const { value, onChange } = useController<ListingInput, 'remote'>({ name: 'remote' }).field;
  return (
    <ToggleRow
      title="Remote"
      subtitle="The work can be done from anywhere."
      value={value}
      onValueChange={onChange}
    />
  );
}

export function ListingForm({ listing, submitLabel, onSubmit, onSuccess }: Props): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: listingRoutes.create.schema,
    defaultValues: {
      ...listing,
      hashtags: formatHashtags(listing.hashtags),
      rateMin: String(listing.rateMin ?? ''),
      rateMax: String(listing.rateMax ?? ''),
    },
    subject: 'Your listing',
    onSubmit,
    onSuccess,
  });
  useDiscardConfirmation(form.formState);

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label={submitLabel} onPress={submitForm} />}>
        <KindField />
        <FormTextField
          name="title"
          label="Title"
          placeholder="Drummer for a music video"
          characterLimit={MAX_LISTING_TITLE_LENGTH}
        />
        <FormTextField
          name="description"
          label="Description (optional)"
          placeholder="The work, the dates and what the rate covers"
          multiline
          characterLimit={MAX_DESCRIPTION_LENGTH}
        />
        <DisciplinesField />
        <RateFields noun="rate" />
        <CityField />
        <RemoteField />
        <HashtagsField />
      </ScrollContent>
    </FormProvider>
  );
}
