import { CityField } from '@/components/forms/CityField';
import { HandleField } from '@/components/forms/HandleField';
import { InstagramHandleField } from '@/components/forms/InstagramHandleField';
import { FormTextField } from '@/components/forms/TextField';
import { checkAge, checkHandle } from '@/queries/session/onboarding';
import type { FieldErrors } from '@crewfolk/contract/errors';
import type { NewUser } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BirthDateField } from './BirthDateField';
import { CraftsField } from './CraftsField';
import { HandleSuggestion } from './HandleSuggestion';

interface OnboardingStep {
  title: string;
  message: string;
  fieldNames: (keyof NewUser)[];
  renderFields: (onSubmit: () => void) => ReactNode;
  checkOnServer?: (values: FieldValues) => Promise<FieldErrors>;
}

export const STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'What should we call you?',
    message: 'This is how other creators will see you.',
    fieldNames: ['displayName', 'handle'],
    checkOnServer: ({ handle }) => checkHandle(String(handle)),
    renderFields: () => (
      <>
        <FormTextField name="displayName" label="Name" autoComplete="name" autoCapitalize="words" autoFocus />
        <HandleField />
        <HandleSuggestion />
      </>
    ),
  },
  {
    title: 'When were you born?',
    message: "Other members never see it. Check it carefully, because you can't edit it later.",
    fieldNames: ['dob'],
    checkOnServer: ({ dob }) => checkAge(String(dob)),
    renderFields: (onSubmit) => <BirthDateField onSubmit={onSubmit} />,
  },
  {
    title: 'What do you make?',
    message: 'Pick one or more, then your crafts.',
    fieldNames: ['disciplines', 'hashtags'],
    renderFields: () => <CraftsField />,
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
