import Joi from 'joi';
import type { Thread } from './chat';
import { defineRoute, type NoContent, type NoInput } from './route';
import { buildNullableTextSchema, idSchema } from './schemas';

export const MAX_REPORT_DETAILS_LENGTH = 1000;

const REPORT_TARGET_TYPES = ['user', 'message', 'listing', 'event'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASON_LABELS = {
  spam: 'Spam or a scam',
  harassment: 'Bullying or harassment',
  sexual_content: 'Sexual content',
  violence: 'Hate, violence or self-harm',
  child_safety: 'A child or teen is at risk',
  impersonation: 'Impersonation or stolen work',
  other: 'Something else',
};

export type ReportReason = keyof typeof REPORT_REASON_LABELS;
export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

export interface NewReport {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: string | null;
}

export const supportRoutes = {
  /** Returns the user's one support thread, and creates it on first use. */
  openThread: defineRoute<NoInput, Thread>('post', '/threads/support', {}),
  createReport: defineRoute<NewReport, NoContent>('post', '/reports', {
    targetType: Joi.string()
      .valid(...REPORT_TARGET_TYPES)
      .required(),
    targetId: idSchema.required(),
    reason: Joi.string()
      .valid(...REPORT_REASONS)
      .label('A reason')
      .required(),
    details: buildNullableTextSchema('Your description', {
      maxLength: MAX_REPORT_DETAILS_LENGTH,
      isMultiline: true,
    }),
  }),
};
