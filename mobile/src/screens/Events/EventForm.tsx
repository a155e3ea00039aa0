import { CityField } from '@/components/forms/CityField';
import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/FieldPair';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { ScrollContent } from '@/components/ScrollContent';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCurrentUser } from '@/queries/session/currentUser';
import { MAX_DESCRIPTION_LENGTH } from '@crewfolk/contract/catalog';
import { MAX_EVENT_TITLE_LENGTH, type EventInput, type HostedEvent } from '@crewfolk/contract/events';
import type { PlainTime } from '@crewfolk/contract/times';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import {
  buildBlankValues,
  convertToEventInput,
  convertToFormValues,
  eventFormSchema,
} from './eventFormValues';
import { TimeZoneField } from './TimeZoneField';

interface Props {
  /** Absent for a new event. */
  event?: EventInput;
  onSubmit: (input: EventInput, clientId: string) => Promise<HostedEvent>;
  onSuccess: (event: HostedEvent) => void;
}

const DEFAULT_START_TIME = '18:00';

function TimeFields(): ReactNode {
  const startTime = useWatch<{ startsAt: PlainTime | null }, 'startsAt'>({ name: 'startsAt' });
  return (
    <FieldPair
      first={<TimeField name="startsAt" label="Start time" defaultTime={DEFAULT_START_TIME} />}
      second={<TimeField name="endsAt" label="End time" defaultTime={startTime ?? DEFAULT_START_TIME} />}
    />
  );
}

export function EventForm({ event, onSubmit, onSuccess }: Props): ReactNode {
  const user = useCurrentUser();
  const { form, submitForm } = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: event ? convertToFormValues(event) : buildBlankValues(user.city),
    subject: 'Your event',
    onSubmit: (values, clientId) => onSubmit(convertToEventInput(values, event), clientId),
    onSuccess,
  });
  useDiscardConfirmation(form.formState);

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label={event ? 'Save' : 'Create event'} onPress={submitForm} />}>
        <FormTextField
          name="title"
          label="Title"
          placeholder="Rooftop cypher"
          characterLimit={MAX_EVENT_TITLE_LENGTH}
        />
        <FormTextField
          name="description"
          label="Description (optional)"
          placeholder="Who it is for, what to bring, and #hashtags"
          multiline
          characterLimit={MAX_DESCRIPTION_LENGTH}
        />
        <FormTextField name="venue" label="Venue" placeholder="Name and address" autoCapitalize="words" />
        <CityField label="City" />
        <FormTextField
          name="capacity"
          label="Capacity"
          icon="people-outline"
          inputMode="numeric"
          hint="The number of seats, not counting you."
        />
        <DateField name="startDate" label="Date" />
        <TimeFields />
        <DateField name="endDate" label="End date (if a later day)" isOptional />
        <TimeZoneField />
      </ScrollContent>
    </FormProvider>
  );
}
