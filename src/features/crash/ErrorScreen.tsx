import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/states/EmptyState';
import { createStyles } from '@/src/core/theme/theme';
import { AppThemeProvider } from '@/src/features/shell/AppThemeProvider';
import { useServices } from '@/src/services/Services';

function ErrorMessage({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration="sprayer" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={() => reloadAppAsync()} />
          <Button variant="text" label={t('common.actions.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Replaces the root layout after a render error, so it provides the theme itself. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter?.recordError(error);
  }, [crashReporter, error]);

  return (
    <AppThemeProvider>
      <ErrorMessage onRetry={retry} />
    </AppThemeProvider>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
