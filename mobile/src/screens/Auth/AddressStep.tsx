import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { HeroCard } from '@/components/HeroCard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackButton } from '@/hooks/useBackButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignInMethods } from '@/queries/session/account';
import { SPACING } from '@/theme/layout';
import { authRoutes, type SignInAddress } from '@crewfolk/contract/auth';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import logo from '../../../assets/splash-icon.png';
import { COMMUNITY_RULES, PRIVACY_TERMS, type Policy } from '../Policies/policies';
import { PolicyScreen } from '../Policies/PolicyScreen';

interface Props {
  address: SignInAddress;
  onChangeMethod: (emptyAddress: SignInAddress) => void;
  onSubmit: (address: SignInAddress) => Promise<void>;
}

const EMAIL_FIELD = {
  name: 'email',
  label: 'E-mail address',
  placeholder: 'you@example.com',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
} as const;
const PHONE_FIELD = {
  name: 'phone',
  label: 'Phone number',
  placeholder: '+91 98765 43210',
  icon: 'call-outline',
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

export function AddressStep({ address, onChangeMethod, onSubmit }: Props): ReactNode {
  const isPhone = 'phone' in address;
  const methods = useSignInMethods({}).data;
  const { form, submitForm } = useSchemaForm({
    schema: authRoutes.requestCode.schema,
    defaultValues: address,
    subject: 'Your address',
    onSubmit,
  });
  // Shown from here, so that the form keeps what was typed.
  const [openPolicy, setOpenPolicy] = useState<Policy | null>(null);
  const closePolicy = (): void => setOpenPolicy(null);
  useBackButton(closePolicy, openPolicy !== null);

  if (openPolicy) return <PolicyScreen policy={openPolicy} onBack={closePolicy} />;
  return (
    <Screen>
      <FormProvider {...form}>
        <ScrollContent>
          <View style={styles.brand}>
            <Image source={logo} accessibilityLabel="" style={styles.logo} />
            <AppText role="heading" variant="display">
              Crewfolk
            </AppText>
          </View>
          <HeroCard
            label="For creators"
            title="Find your crew."
            message="Meet the people your next project needs, by craft, hashtag or Instagram."
          />
          <FormTextField
            {...(isPhone ? PHONE_FIELD : EMAIL_FIELD)}
            hint="We'll send you a code to sign in or join."
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <SubmitButton label="Send code" onPress={submitForm} />
          {methods?.phone && (
            <Button
              variant="text"
              label={isPhone ? 'Use e-mail instead' : 'Use phone instead'}
              onPress={() => onChangeMethod(isPhone ? { email: '' } : { phone: '' })}
            />
          )}
          <View>
            <AppText variant="detail" color="secondary" isCentered>
              By joining, you agree to our rules and terms.
            </AppText>
            <View style={styles.policyLinks}>
              {[COMMUNITY_RULES, PRIVACY_TERMS].map((policy) => (
                <Button
                  key={policy.title}
                  variant="text"
                  label={policy.title}
                  onPress={() => setOpenPolicy(policy)}
                />
              ))}
            </View>
          </View>
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  policyLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  logo: { width: 56, height: 56 },
});
