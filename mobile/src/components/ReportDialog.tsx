import { callApi } from '@/api/client';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';
import { MAX_REPORT_DETAILS_LENGTH, supportRoutes, type ReportTargetType } from '@crewfolk/contract/support';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { FormTextField } from './forms/TextField';
import { showConfirmation } from './overlays/ConfirmDialog';
import { FormDialog } from './overlays/FormDialog';
import { blockWithUndo } from './people/blockWithUndo';
import { ReportReasonField } from './ReportReasonField';

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
  /** Offered for blocking once the report is sent. `null` when the reporter can no longer see them. */
  author: PersonSummary | null;
}

function acknowledgeReport(author: PersonSummary | null): void {
  closeDialog();
  if (!author) return showToast('Report sent. Our support team will review it.');
  showConfirmation({
    title: 'Report sent',
    message: `Our support team will review it. Block ${getFirstName(author)} too? You won't find each other or be able to message, and they aren't told.`,
    confirmLabel: 'Block',
    cancelLabel: 'Not now',
    isDestructive: true,
    onConfirm: () => blockWithUndo(author),
  });
}

function ReportDialog({ targetType, targetId, author }: ReportTarget): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: supportRoutes.createReport.schema,
    defaultValues: { targetType, targetId, reason: '', details: '' },
    async onSubmit(report) {
      await callApi(supportRoutes.createReport, report);
      acknowledgeReport(author);
    },
  });
  const targetName = targetType === 'user' ? (author?.displayName ?? 'this person') : `this ${targetType}`;

  return (
    <FormDialog title={`Report ${targetName}`} form={form} submitLabel="Send report" onSubmit={submitForm}>
      <AppText color="secondary">Only our support team sees who sent a report.</AppText>
      <ReportReasonField />
      <FormTextField
        name="details"
        label="What happened? (optional)"
        multiline
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
    </FormDialog>
  );
}

export function showReportDialog(target: ReportTarget): void {
  openDialog(<ReportDialog {...target} />);
}
