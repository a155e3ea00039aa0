import { getServices } from '@/services/services';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { ErrorBoundary as BaseErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ErrorState } from './EmptyState';

interface RowProps {
  /** The row's data. The boundary resets when it changes, since lists recycle their rows. */
  item: unknown;
  renderRow: () => ReactNode;
}

function reportRenderError(error: unknown): void {
  getServices().reportError(error);
}

function Fallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View style={styles.fallback}>
      <ErrorState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Crewfolk couldn't show this."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Reports a render error in `children` and replaces them with a retry button. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <BaseErrorBoundary FallbackComponent={Fallback} onError={reportRenderError}>
      {children}
    </BaseErrorBoundary>
  );
}

function RowFallback(): ReactNode {
  return (
    <AppText variant="detail" color="secondary" isCentered style={styles.rowFallback}>
      {"Crewfolk couldn't show this item."}
    </AppText>
  );
}

// A component, so that `renderRow` itself runs inside the boundary.
function Row({ renderRow }: Pick<RowProps, 'renderRow'>): ReactNode {
  return renderRow();
}

/** Confines a render error to one row of a list. */
export function RowErrorBoundary({ item, renderRow }: RowProps): ReactNode {
  return (
    <BaseErrorBoundary FallbackComponent={RowFallback} onError={reportRenderError} resetKeys={[item]}>
      <Row renderRow={renderRow} />
    </BaseErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, justifyContent: 'center' },
  rowFallback: { padding: SPACING.md },
});
