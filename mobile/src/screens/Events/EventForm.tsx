import { CityField } from '@/components/forms/CityField';
import { DisciplinesField } from '@/components/forms/DisciplinesField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { ScrollContent } from '@/components/ScrollContent';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCurrentUser } from '@/queries/session/currentUser';
import { MAX_DESCRIPTION_LENGTH } from '@crewfolk/contract/catalog';
import { MAX_EVENT_TITLE_LENGTH, type EventInput, type HostedEvent } from '@crewfolk/contract/events';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  buildBlankValues,
  convertToEventInput,
  convertToFormValues,
  eventFormSchema,
} from './eventFormValues';
import { ScheduleFields } from './ScheduleFields';
import { TimeZoneField } from './TimeZoneField';

interface Props {
  /** Absent for a new event. */
  event?: HostedEvent;
  onSubmit: (input: EventInput, clientId: string) => Promise<HostedEvent>;
  onSuccess: (event: HostedEvent) => void;
}

export function EventForm({ event, onSubmit, onSuccess }: Props): ReactNode {
  const user = useCurrentUser();
  const { form, submitForm } = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: event ? convertToFormValues(event) : buildBlankValues(user.city),
    subject: 'Your event',
    onSubmit: async (values, clientId) => onSubmit(await convertToEventInput(values, event), clientId),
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
        <DisciplinesField label="Disciplines (optional)" />
        <FormTextField name="venue" label="Venue" placeholder="Name and address" autoCapitalize="words" />
        <CityField label="City" />
        <FormTextField
          name="capacity"
          label="Capacity"
          icon="people-outline"
          inputMode="numeric"
          hint="The number of seats, not counting you."
        />
        <ScheduleFields />
        <TimeZoneField savedEvent={event} />
      </ScrollContent>
    </FormProvider>
  );
}
