import { AlertText } from '@/components/Alert';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/forms/Field';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { IconText } from '@/components/IconText';
import { ListRow } from '@/components/ListRow';
import { NoteField } from '@/components/people/NoteField';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useAllPages } from '@/hooks/useAllPages';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatShortDate, joinDetails } from '@/lib/format';
import { toggleItem } from '@/lib/lists';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { getRelationship } from '@/queries/connections/relationships';
import { sendShortlistRequests, useShortlistedPeople } from '@/queries/shortlists';
import { setPreferences } from '@/store/preferenceStore';
import { showToast } from '@/store/toastStore';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import {
  shortlistRoutes,
  type NewRequests,
  type RequestOutcome,
  type ShortlistedPerson,
} from '@crewfolk/contract/shortlists';
import { formatCount } from '@crewfolk/contract/text';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';

interface Props {
  shortlistId: string;
  people: ShortlistedPerson[];
}

function RecipientsField({ people }: Pick<Props, 'people'>): ReactNode {
  const { field, fieldState } = useController<NewRequests, 'userIds'>({ name: 'userIds' });
  return (
    <Field label="Who to ask" error={fieldState.error?.message}>
      <Card>
        {people.map((person) => (
          <CheckRow
            key={person.id}
            title={person.displayName}
            subtitle={joinDetails([person.craft?.label, person.city])}
            leading={<Avatar person={person} size={MIN_TOUCH_SIZE} />}
            isChecked={field.value.includes(person.id)}
            onPress={() => field.onChange(toggleItem(field.value, person.id))}
          />
        ))}
      </Card>
    </Field>
  );
}

function UnaskablePeople({ people }: Pick<Props, 'people'>): ReactNode {
  return people.flatMap((person) => {
    const { connection, canRequestAt } = person.relationship;
    if (connection !== 'received' && !canRequestAt) return [];
    const reason = canRequestAt
      ? `You can ask again on ${formatShortDate(canRequestAt)}.`
      : 'They have asked you. Answer on the list.';
    return (
      <ListRow
        key={person.id}
        title={person.displayName}
        subtitle={reason}
        leading={<Avatar person={person} size={MIN_TOUCH_SIZE} />}
      />
    );
  });
}

function Refusals({ people, outcomes }: Pick<Props, 'people'> & { outcomes: RequestOutcome[] }): ReactNode {
  const refusals = outcomes.filter((outcome) => 'refused' in outcome);
  return (
    <ScrollContent footer={<Button label="Done" onPress={goBack} />}>
      <AlertText variant="header">{`${formatCount(outcomes.length - refusals.length, 'request')} sent. ${formatCount(refusals.length, 'person', 'people')} couldn't be asked.`}</AlertText>
      <Card>
        {refusals.map(({ userId, message }) => {
          const person = people.find(({ id }) => id === userId) ?? null;
          return (
            <ListRow
              key={userId}
              title={person?.displayName}
              subtitle={message}
              leading={<Avatar person={person} />}
            />
          );
        })}
      </Card>
    </ScrollContent>
  );
}

function RequestsForm({ shortlistId, people }: Props): ReactNode {
  // The list is fixed when the form opens, because sending changes everyone's state.
  const [candidates] = useState(() =>
    people.filter((person) => getRelationship(person).connection === 'none'),
  );
  const [outcomes, setOutcomes] = useState<RequestOutcome[] | null>(null);
  const { closeScreen } = useOwnScreen();
  const { form, submitForm } = useSchemaForm({
    schema: shortlistRoutes.sendRequests.schema,
    subject: 'Your requests',
    defaultValues: { id: shortlistId, userIds: candidates.map(({ id }) => id), note: '' },
    onSubmit: sendShortlistRequests,
    onSuccess({ results }, { note }) {
      if (note) setPreferences({ lastNote: note });
      if (results.some((result) => 'refused' in result)) return setOutcomes(results);
      showToast(`${formatCount(results.length, 'request')} sent`);
      closeScreen();
    },
  });
  useDiscardConfirmation({
    isDirty: form.formState.isDirty && !outcomes,
    isSubmitting: form.formState.isSubmitting,
  });
  const selectedCount = (useWatch({ control: form.control, name: 'userIds' }) as string[]).length;

  if (outcomes) return <Refusals people={candidates} outcomes={outcomes} />;
  if (candidates.length === 0)
    return <EmptyState icon="checkmark-done-outline" message="There is nobody left to ask on this list." />;
  return (
    <FormProvider {...form}>
      <ScrollContent
        footer={<SubmitButton label={`Send ${formatCount(selectedCount, 'request')}`} onPress={submitForm} />}
      >
        <NoteField label="One note for everyone (optional)" />
        <IconText icon="lock-closed-outline" color="secondary">
          {"Each gets a request of their own, and can't see who else you asked."}
        </IconText>
        <RecipientsField people={candidates} />
        <UnaskablePeople people={people} />
      </ScrollContent>
    </FormProvider>
  );
}

export function ShortlistRequestsScreen({ route }: ScreenProps<'ShortlistRequests'>): ReactNode {
  const { shortlistId } = route.params;
  const people = useShortlistedPeople({ id: shortlistId });
  useAllPages(people);
  return (
    <Screen header={<ScreenHeader title="Ask to connect" />}>
      <QueryView query={{ ...people, data: people.hasNextPage ? undefined : people.data }}>
        {({ items }) => <RequestsForm shortlistId={shortlistId} people={items} />}
      </QueryView>
    </Screen>
  );
}
