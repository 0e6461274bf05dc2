import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { joinDetails } from '@/src/core/text';
import { ReminderPermissionNotice } from '@/src/features/reminders/ReminderPermissionNotice';
import { useProfile } from '@/src/stores/records';
import { signOut, useSession } from '@/src/stores/session';
import { useUnsentCount } from '@/src/stores/syncStatus';

import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const email = useSession((session) => session.email);
  const unsentCount = useUnsentCount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  if (!profile) return null;

  return (
    <Screen title={t('settings.title')}>
      <RowCard>
        <ListRow
          icon={UserRound}
          title={profile.farmName ?? t('settings.profile')}
          titleVariant="heading"
          subtitle={joinDetails([
            t(`auth.profile.userTypes.${profile.userType}.title`),
            t(`auth.profile.areaUnits.${profile.areaUnit}`),
          ])}
          onPress={() => router.push('/settings/profile')}
        />
      </RowCard>
      <Section title={t('settings.app')}>
        <PreferenceRows reminderLeadMin={profile.reminderLeadMin} />
        <ReminderPermissionNotice />
      </Section>
      <Section title={t('more.account')}>
        <RowCard>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('settings.signOut.action')}
            subtitle={email}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t('settings.deleteAccount.action')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </RowCard>
      </Section>
      <RowCard>
        <ListRow
          icon={BookOpen}
          tone="neutral"
          title={t('settings.credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
      </RowCard>
      <ConfirmDialog
        isOpen={isSignOutOpen}
        title={t('settings.signOut.title')}
        message={
          unsentCount > 0
            ? t('settings.signOut.unsent', { count: unsentCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        isDestructive={unsentCount > 0}
        onConfirm={signOut}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
