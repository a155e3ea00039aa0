import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { isClientError } from '@/lib/errors';
import { describeSavedCity } from '@/lib/savedCity';
import { createProfile } from '@/queries/session/onboarding';
import { setCurrentUser, signOut } from '@/queries/session/session';
import { setPreferences } from '@/store/preferenceStore';
import { showToast } from '@/store/toastStore';
import { profileRoutes, type NewUser } from '@crewfolk/contract/profiles';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StepHeading } from './StepHeading';
import { STEPS } from './steps';

function confirmSignOut(): void {
  showConfirmation({
    title: 'Leave without a profile?',
    message: "You'll be signed out, and what you typed won't be saved.",
    confirmLabel: 'Sign out',
    isDestructive: true,
    saveChange: signOut,
  });
}

export function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  async function saveProfile(input: NewUser): Promise<void> {
    try {
      const user = await createProfile(input);
      setPreferences({ isOnboardingPending: true });
      await setCurrentUser(user);
      const cityNote = describeSavedCity(input.city, user);
      if (cityNote) showToast(cityNote);
    } catch (error) {
      const invalidStepIndex = STEPS.findIndex(({ fieldNames }) =>
        fieldNames.some((name) => isClientError(error) && error.fields?.[name]),
      );
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
      throw error;
    }
  }

  const { form, submitForm } = useSchemaForm({
    schema: profileRoutes.createMe.schema,
    defaultValues: {
      displayName: '',
      handle: '',
      dob: '',
      disciplines: [],
      hashtags: [],
      city: '',
      instagramHandle: '',
    },
    subject: 'Your profile',
    onSubmit: saveProfile,
  });

  // react-hook-form clears an error on edit only after a submit, which the earlier steps never do.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && form.clearErrors(name),
      }),
    [form],
  );

  async function completeStep(): Promise<void> {
    if (!(await form.trigger(step.fieldNames))) return;
    const errors = Object.entries((await step.checkOnServer?.(form.getValues())) ?? {});
    for (const [name, message] of errors) form.setError(name, { message });
    // The user may have gone back while the server answered.
    if (errors.length === 0) setStepIndex((index) => (index === stepIndex ? index + 1 : index));
  }

  const stepCompletion = useWrite<void, void>(completeStep);
  const handleContinue = (): void => (isLastStep ? submitForm() : stepCompletion.startWrite());
  const handleBack = (): void => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : confirmSignOut());
  useBackButton(handleBack);

  return (
    <Screen header={<ScreenHeader title="Your profile" onBack={handleBack} />}>
      <FormProvider {...form}>
        <ScrollContent
          key={stepIndex}
          footer={
            isLastStep ? (
              <SubmitButton label="Create profile" onPress={handleContinue} />
            ) : (
              <Button label="Continue" isLoading={stepCompletion.isPending} onPress={handleContinue} />
            )
          }
        >
          <StepHeading number={stepIndex + 1} title={step.title} message={step.message} />
          {step.renderFields(handleContinue)}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
