import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { EmptyState } from '@/src/components/states/EmptyState';
import { ErrorState } from '@/src/components/states/ErrorState';
import { createStyles, useColors } from '@/src/core/theme/theme';
import type { RegisterProduct } from '@/src/domain/records';

import { RegisterProductFallback } from '../register/RegisterProductFallback';
import { isNotFoundError } from '../register/registerQueries';
import { useRegisterProduct } from '../useRegisterProduct';
import { buildViewerPage, VIEWER_MESSAGES } from './buildViewerPage';
import { PdfFrame } from './PdfFrame';
import { useLabelFile } from './useLabelFile';

function MinistryButton({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      icon={ExternalLink}
      label={t('products.label.openMinistry')}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    />
  );
}

function MissingLabelScreen({ product }: { product: RegisterProduct }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={product.name}>
      <EmptyState
        illustration="search"
        title={t('products.label.missingTitle')}
        message={t('products.label.missingMessage')}
      >
        <MinistryButton url={product.labelsPageUrl} />
      </EmptyState>
    </Screen>
  );
}

function LabelViewerScreen({ product }: { product: RegisterProduct }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { data: file, error, isFetching, refetch } = useLabelFile(product.registerId);
  const [viewerMessage, setViewerMessage] = useState<unknown>(null);
  const ministryButton = <MinistryButton url={product.labelsPageUrl} />;

  if (isNotFoundError(error)) return <MissingLabelScreen product={product} />;
  if (error && !isFetching) {
    return (
      <Screen title={product.name} footer={ministryButton}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (viewerMessage === VIEWER_MESSAGES.failed) {
    return (
      <Screen title={product.name} footer={ministryButton}>
        <EmptyState
          illustration="cloud"
          title={t('common.errors.title')}
          message={t('products.label.unreadable')}
        >
          <Button
            variant="soft"
            label={t('common.actions.retry')}
            onPress={() => refetch().then(() => setViewerMessage(null))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={product.name} isScrollable={false}>
      <View style={styles.viewer}>
        {file && (
          <PdfFrame
            title={t('products.detail.label')}
            html={buildViewerPage({ ...file, backgroundColor: colors.surfaceMuted })}
            onMessage={setViewerMessage}
          />
        )}
        {viewerMessage !== VIEWER_MESSAGES.ready && (
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Screen>
  );
}

export function LabelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRegisterProduct(id);
  const product = query.data;
  if (!product) {
    return (
      <Screen title={t('products.label.title')}>
        <RegisterProductFallback query={query} />
      </Screen>
    );
  }
  return product.labelPdfUrl ? (
    <LabelViewerScreen product={product} />
  ) : (
    <MissingLabelScreen product={product} />
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
