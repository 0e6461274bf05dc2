import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showToast } from '@/src/components/overlays/Toast';
import { Illustration } from '@/src/components/states/Illustration';
import { Text } from '@/src/components/Text';
import { useEntitlement, useProfile } from '@/src/stores/records';
import { deleteAccount, useSession } from '@/src/stores/session';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSession((session) => session.email);
  const isProfessional = useProfile()?.userType === 'pro';
  const isSubscribed = useEntitlement().status === 'active';
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast(t('settings.deleteAccount.deleted'));
  }

  const footer = (
    <>
      <Button
        icon={Share}
        label={t('settings.deleteAccount.exportFirst')}
        onPress={() => router.push('/export')}
      />
      <Button
        variant="dangerText"
        icon={Trash2}
        label={t('settings.deleteAccount.action')}
        onPress={() => setIsConfirmationOpen(true)}
      />
    </>
  );

  return (
    <Screen title={t('settings.deleteAccount.screenTitle')} footer={footer}>
      <Illustration name="notebook" />
      <Column gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('settings.deleteAccount.title')}
        </Text>
        <Text color="textSecondary">{t('settings.deleteAccount.message')}</Text>
      </Column>
      {isProfessional && (
        <Notice
          tone="warning"
          title={t('settings.deleteAccount.dutyTitle')}
          message={t('settings.deleteAccount.dutyMessage')}
        />
      )}
      {isSubscribed && <Notice message={t('settings.deleteAccount.subscription')} />}
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        title={t('settings.deleteAccount.confirmTitle', { email })}
        message={t('settings.deleteAccount.confirmMessage')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </Screen>
  );
}
