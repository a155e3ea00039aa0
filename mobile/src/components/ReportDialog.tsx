import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import type { IconName } from '@/lib/iconName';
import { createReport } from '@/queries/support';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  supportRoutes,
  type ReportReason,
  type ReportTargetType,
} from '@crewfolk/contract/support';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { FormTextField } from './forms/TextField';
import { showConfirmation } from './overlays/ConfirmDialog';
import { FormDialog } from './overlays/FormDialog';
import { showMenu } from './overlays/MenuDialog';
import { blockWithUndo } from './people/blockWithUndo';

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
  /** Offered for blocking once the report is sent. `null` when the reporter can no longer see them. */
  author: PersonSummary | null;
}

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  harassment: 'sad-outline',
  sexual_content: 'eye-off-outline',
  violence: 'warning-outline',
  child_safety: 'shield-outline',
  impersonation: 'copy-outline',
  other: 'ellipsis-horizontal',
};

function acknowledgeReport(author: PersonSummary | null): void {
  closeDialog();
  if (!author) return showToast('Report sent. Our support team will review it.');
  showConfirmation({
    title: 'Report sent',
    message: `Our support team will review it. Block ${getFirstName(author)} too? You won't find each other or be able to message, and they aren't told.`,
    confirmLabel: 'Block',
    cancelLabel: 'Not now',
    isDestructive: true,
    saveChange: () => blockWithUndo(author),
  });
}

function ReportDialog({
  targetType,
  targetId,
  author,
  reason,
}: ReportTarget & { reason: ReportReason }): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: supportRoutes.createReport.schema,
    defaultValues: { targetType, targetId, reason, details: '' },
    subject: 'Your report',
    onSubmit: createReport,
    onSuccess: () => acknowledgeReport(author),
  });

  return (
    <FormDialog
      title={REPORT_REASON_LABELS[reason]}
      form={form}
      submitLabel="Send report"
      onSubmit={submitForm}
    >
      <AppText color="secondary">Only our support team sees who sent a report.</AppText>
      <FormTextField
        name="details"
        label="What happened? (optional)"
        multiline
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
    </FormDialog>
  );
}

/** Asks for the reason first, so that the form is short enough to stay above the keyboard. */
export function showReportDialog(target: ReportTarget): void {
  const { targetType, author } = target;
  const targetName = targetType === 'user' ? (author?.displayName ?? 'this person') : `this ${targetType}`;
  showMenu(
    `Why are you reporting ${targetName}?`,
    REPORT_REASONS.map((reason) => ({
      label: REPORT_REASON_LABELS[reason],
      icon: REASON_ICONS[reason],
      onPress: () => openDialog(<ReportDialog {...target} reason={reason} />),
    })),
  );
}
