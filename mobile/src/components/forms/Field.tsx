import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText } from '../Alert';
import { AppText } from '../AppText';
import { useRevealOnError } from './ErrorScrollArea';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
  hintColor?: ColorName;
}

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <AlertText variant="detail" color="error">
      {message}
    </AlertText>
  );
}

/** Puts a label above any input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  hintColor = 'secondary',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const fieldRef = useRevealOnError(Boolean(error));
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText variant="detailBold" color="secondary">
        {label}
      </AppText>
      {children}
      <ErrorText message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="detail" color={hintColor}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
