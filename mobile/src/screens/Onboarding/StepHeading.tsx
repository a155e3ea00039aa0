import { AppText } from '@/components/AppText';
import type { ReactNode } from 'react';
import { STEPS } from './steps';

interface Props {
  number: number;
  title: string;
  message: string;
}

// The form's steps, and `FirstWorkScreen`.
export const STEP_COUNT = STEPS.length + 1;

export function StepHeading({ number, title, message }: Props): ReactNode {
  return (
    <>
      <AppText variant="label" color="accent">
        Step {number} of {STEP_COUNT}
      </AppText>
      <AppText variant="display">{title}</AppText>
      <AppText color="secondary">{message}</AppText>
    </>
  );
}
