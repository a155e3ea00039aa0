import { callApi } from '@/api/client';
import { isClientError } from '@/api/queryClient';
import { CityField } from '@/components/forms/CityField';
import { DisciplinesField } from '@/components/forms/DisciplinesField';
import { HandleField } from '@/components/forms/HandleField';
import { InstagramHandleField } from '@/components/forms/InstagramHandleField';
import { FormTextField } from '@/components/forms/TextField';
import type { FieldErrors } from '@crewfolk/contract/errors';
import { HANDLE_TAKEN_MESSAGE, profileRoutes, type NewUser } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BirthDateField } from './BirthDateField';

interface OnboardingStep {
  title: string;
  message: string;
  fieldNames: (keyof NewUser)[];
  renderFields: (onSubmit: () => void) => ReactNode;
  checkOnServer?: (values: FieldValues) => Promise<FieldErrors>;
}

async function checkHandle({ handle }: FieldValues): Promise<FieldErrors> {
  const { available } = await callApi(profileRoutes.checkHandle, { handle: String(handle) });
  return available ? {} : { handle: HANDLE_TAKEN_MESSAGE };
}

async function checkAge({ dob }: FieldValues): Promise<FieldErrors> {
  try {
    await callApi(profileRoutes.checkAge, { dob: String(dob) });
    return {};
  } catch (error) {
    if (isClientError(error) && error.fields) return error.fields;
    throw error;
  }
}

export const STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'What should we call you?',
    message: 'This is how other creators will see you.',
    fieldNames: ['displayName', 'handle'],
    checkOnServer: checkHandle,
    renderFields: () => (
      <>
        <FormTextField name="displayName" label="Name" autoComplete="name" autoCapitalize="words" autoFocus />
        <HandleField />
      </>
    ),
  },
  {
    title: 'When were you born?',
    message: "Other members never see it. Check it carefully, because you can't edit it later.",
    fieldNames: ['dob'],
    checkOnServer: checkAge,
    renderFields: (onSubmit) => <BirthDateField onSubmit={onSubmit} />,
  },
  {
    title: 'What do you make?',
    message: 'Pick one or more.',
    fieldNames: ['disciplines'],
    renderFields: () => <DisciplinesField />,
  },
  {
    title: 'Help people find you',
    message: 'Most searches name a city, and many start on Instagram.',
    fieldNames: ['city', 'instagramHandle'],
    renderFields: () => (
      <>
        <CityField />
        <InstagramHandleField />
      </>
    ),
  },
];
