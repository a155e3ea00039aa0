import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { verifyCode } from '@/queries/session/account';
import { requestCode, setPendingSignIn, type PendingSignIn } from '@/queries/session/pendingSignIn';
import { showToast } from '@/store/toastStore';
import { authRoutes, normalizeCode, type CodeDelivery } from '@crewfolk/contract/auth';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

interface Props {
  pendingSignIn: PendingSignIn;
  onBack: () => void;
}

const DELIVERY_TEXTS: Record<
  CodeDelivery,
  { opening: string; advice?: string; phoneAdvice?: string; resendToast: string }
> = {
  sent: { opening: 'We sent', resendToast: 'A new code is on its way' },
  sent_earlier: {
    opening: 'A moment ago we sent',
    advice: 'Use the latest code.',
    resendToast: 'The latest code we sent you still works',
  },
  existing_users_only: {
    opening: 'If you already have an account, we sent',
    advice: 'To join, switch to another network and ask for a new code.',
    phoneAdvice: "We can't text new members right now. To join, go back and use e-mail.",
    resendToast: 'If you have an account, a new code is on its way',
  },
};

/** More digits than this fit a narrow phone only in the ordinary type size. */
const MAX_LARGE_DIGITS = 8;

export function CodeStep({ pendingSignIn, onBack }: Props): ReactNode {
  const { address, deviceId, delivery, codeLength, expiresInMinutes, formattedPhone } = pendingSignIn;
  const { opening, advice, phoneAdvice = advice } = DELIVERY_TEXTS[delivery];
  const { form, submitForm } = useSchemaForm({
    schema: authRoutes.verifyCode.schema,
    defaultValues: { ...address, deviceId, code: '' },
    subject: 'Your code',
    onSubmit: verifyCode,
  });
  const resend = useWrite<void, PendingSignIn>(() => requestCode(address, deviceId), {
    onSuccess(newSignIn) {
      setPendingSignIn(newSignIn);
      form.reset();
      showToast(DELIVERY_TEXTS[newSignIn.delivery].resendToast);
    },
  });
  useBackButton(onBack);

  const code = normalizeCode(String(useWatch({ control: form.control, name: 'code' })));
  const submitIfComplete = useEffectEvent(() => code.length === codeLength && submitForm());
  useEffect(() => void submitIfComplete(), [code]);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <FormProvider {...form}>
        <ScrollContent>
          <AppText role="heading" variant="display">
            Enter your code
          </AppText>
          <AppText color="secondary">
            {opening} {codeLength} digits to{' '}
            <AppText variant="bodyBold">{address.email ?? formattedPhone?.replaceAll(' ', '\u00A0')}</AppText>
            . They work for {expiresInMinutes} minutes. {formattedPhone ? phoneAdvice : advice}
          </AppText>
          <FormTextField
            name="code"
            label="Code"
            inputMode="numeric"
            // On Android, `one-time-code` means SMS only.
            autoComplete={Platform.OS === 'android' && address.email ? 'email-otp' : 'one-time-code'}
            autoFocus
            onSubmitEditing={submitForm}
            style={codeLength <= MAX_LARGE_DIGITS && styles.largeDigits}
          />
          <SubmitButton label="Continue" onPress={submitForm} />
          <Button
            variant="text"
            label="Send a new code"
            isLoading={resend.isPending}
            onPress={resend.startWrite}
          />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  largeDigits: { fontSize: 24, letterSpacing: 8 },
});
