import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/src/components/form/EditorScreen';
import { useEditorForm } from '@/src/components/form/useEditorForm';
import { showToast } from '@/src/components/overlays/Toast';
import type { Profile } from '@/src/domain/records';
import { ProfileFields, profileSchema } from '@/src/features/auth/ProfileFields';
import { saveProfile, useProfile } from '@/src/stores/records';

export function ProfileEditorScreen(): ReactNode {
  const profile = useProfile();
  return profile && <ProfileEditor profile={profile} />;
}

function ProfileEditor({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { userType, farmName, areaUnit } = profile;
  const form = useEditorForm({
    initialValues: { userType, areaUnit, farmName: farmName ?? '' },
    schema: profileSchema,
    onSave: async (changes) => {
      await saveProfile(changes);
      showToast(t('settings.profileSaved'));
    },
  });
  return (
    <EditorScreen title={t('settings.profile')} form={form}>
      <ProfileFields form={form} />
    </EditorScreen>
  );
}
