import { callApi } from '@/api/client';
import { useApiMutation } from '@/api/queries';
import { startSession } from '@/auth/session';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/store/toastStore';
import { authRoutes, CODE_LENGTH, CODE_LIFETIME_MINUTES, type SignInAddress } from '@crewfolk/contract/auth';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

interface Props {
  address: SignInAddress;
  onBack: () => void;
}

export function CodeStep({ address, onBack }: Props): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: authRoutes.verifyCode.schema,
    defaultValues: { ...address, code: '' },
    onSubmit: async (input) => startSession(await callApi(authRoutes.verifyCode, input)),
  });
  const resendCode = useApiMutation(authRoutes.requestCode, {
    onSuccess: () => showToast('A new code is on its way'),
  });
  useBackButton(onBack);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <FormProvider {...form}>
        <ScrollContent>
          <AppText role="heading" variant="display">
            Enter your code
          </AppText>
          <AppText color="secondary">
            We sent {CODE_LENGTH} digits to{' '}
            <AppText variant="bodyBold">{address.email ?? address.phone}</AppText>. They work for{' '}
            {CODE_LIFETIME_MINUTES} minutes.
          </AppText>
          <FormTextField
            name="code"
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submitForm}
            style={styles.code}
          />
          <SubmitButton label="Continue" onPress={submitForm} />
          <Button
            variant="text"
            label="Send a new code"
            isLoading={resendCode.isPending}
            onPress={() => resendCode.mutate(address)}
          />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8 },
});
