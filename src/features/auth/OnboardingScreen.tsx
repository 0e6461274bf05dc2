import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { useEditorForm } from '@/src/components/form/useEditorForm';
import { Screen } from '@/src/components/layout/Screen';
import { Logo } from '@/src/components/Logo';
import { Notice } from '@/src/components/Notice';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { Text } from '@/src/components/Text';
import { SPACING } from '@/src/core/theme/tokens';
import { saveProfile } from '@/src/stores/records';
import { signOut } from '@/src/stores/session';

import { ProfileFields, profileSchema, type ProfileValues } from './ProfileFields';

// A professional who skips this choice must not lose the fields that the law asks for.
const INITIAL_VALUES: ProfileValues = { userType: 'pro', farmName: '', areaUnit: 'ha' };

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useEditorForm({
    initialValues: INITIAL_VALUES,
    schema: profileSchema,
    onSave: (profile) => saveProfile(profile),
  });

  const footer = (
    <>
      {form.saveErrorMessage && <Notice tone="danger" message={form.saveErrorMessage} />}
      <Button label={t('auth.onboarding.submit')} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <View style={styles.introduction}>
        <Logo />
        <Text variant="title" role="heading" aria-level={1}>
          {t('auth.onboarding.title')}
        </Text>
        <Text color="textSecondary">{t('auth.onboarding.message')}</Text>
      </View>
      <ProfileFields form={form} />
      <Button
        variant="text"
        label={t('auth.onboarding.changeAccount')}
        onPress={() => signOut().catch(showErrorToast)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: SPACING.xl, gap: SPACING.md } });
