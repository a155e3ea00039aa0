import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { IconText } from '@/components/IconText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { ScrollContent } from '@/components/ScrollContent';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatShortDate, getFirstName } from '@/lib/format';
import { useRelationship } from '@/queries/connections/relationships';
import { sendEnquiry } from '@/queries/marketplace';
import { connectionRoutes, MAX_NOTE_LENGTH } from '@crewfolk/contract/connections';
import type { ListingDetail } from '@crewfolk/contract/marketplace';
import type { Relationship } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

function describeDelivery(posterName: string, { connection, canRequestAt }: Relationship): string {
  if (connection === 'connected') return `This goes to your chat with ${posterName}.`;
  if (connection === 'received') return `Sending this also accepts ${posterName}'s request to connect.`;
  if (canRequestAt) return `You can ask ${posterName} again on ${formatShortDate(canRequestAt)}.`;
  return `This goes with a request to connect. The chat opens when ${posterName} accepts.`;
}

export function EnquiryForm({ listing }: { listing: ListingDetail }): ReactNode {
  const relationship = useRelationship(listing.poster);
  const { form, submitForm } = useSchemaForm({
    schema: connectionRoutes.request.schema,
    defaultValues: { id: listing.posterId, note: '' },
    subject: 'Your enquiry',
    onSubmit: ({ note = null }) => sendEnquiry(listing, note),
  });
  useDiscardConfirmation(form.formState);

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label="Send enquiry" icon="arrow-up" onPress={submitForm} />}>
        <ListingSummaryCard listing={listing} />
        <FormTextField
          name="note"
          label="Note (optional)"
          placeholder={
            listing.kind === 'gig' ? 'Why you fit, and when you are free' : 'What you need, and when'
          }
          multiline
          characterLimit={MAX_NOTE_LENGTH}
        />
        {relationship && (
          <IconText icon="information-circle-outline" color="secondary">
            {describeDelivery(getFirstName(listing.poster), relationship)}
          </IconText>
        )}
      </ScrollContent>
    </FormProvider>
  );
}
