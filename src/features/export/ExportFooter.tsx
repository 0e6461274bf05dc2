import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { useColors } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';
import { useServices } from '@/src/services/Services';

import type { ExportRequest } from './createExportDocument';
import { useExportAction } from './useExportAction';

interface ExportFooterProps {
  request: ExportRequest;
  /** Null while the journal is incomplete on this device. */
  entryCount: number | null;
}

const ACTION_ICONS = { shareSheet: Share, download: Download, print: Printer };

/** The main action. Progress shows here because iOS cannot open a share sheet over a closing modal. */
export function ExportFooter({ request, entryCount }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { method } = useServices().fileSharing;
  const { start, cancel, isPending, progress, errorMessage } = useExportAction(entryCount ?? 0);
  const action = method === 'download' && request.format === 'pdf' ? 'print' : method;

  if (progress) {
    const label = t(`exporting.progress.${progress.stage}`);
    return (
      <>
        <View style={styles.progress}>
          <View style={styles.stage}>
            <Text variant="bodyStrong" aria-live="polite" style={styles.stageLabel}>
              {label}
            </Text>
            {/* It keeps turning while writing the file blocks the JavaScript thread. */}
            <ActivityIndicator aria-hidden color={colors.primary} />
          </View>
          <ProgressBar fraction={progress.fraction} label={label} />
        </View>
        <Button variant="outline" label={t('common.actions.cancel')} onPress={cancel} />
      </>
    );
  }
  return (
    <>
      {entryCount === null && (
        <Notice
          tone="planned"
          title={t('exporting.loading.title')}
          message={t('exporting.loading.message')}
        />
      )}
      {entryCount === 0 && (
        <View role="alert" accessible style={styles.emptyRange}>
          <Text variant="bodyStrong" align="center">
            {t('exporting.empty.title')}
          </Text>
          <Text variant="secondary" align="center">
            {t(`exporting.empty.${request.kind}`)}
          </Text>
        </View>
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon={ACTION_ICONS[action]}
        label={t(`exporting.actions.${action}`)}
        isDisabled={!entryCount}
        isLoading={isPending}
        onPress={() => start(request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.sm, gap: SPACING.sm },
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stageLabel: { flex: 1 },
  emptyRange: { paddingBottom: SPACING.xs },
});
