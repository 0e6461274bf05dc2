import Flower2 from 'lucide-react-native/icons/flower-2';
import Tractor from 'lucide-react-native/icons/tractor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { RowCard } from '@/src/components/Card';
import { Field } from '@/src/components/form/Field';
import { SegmentsField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { OptionRow } from '@/src/components/ListRow';
import { createOptionalTextSchema } from '@/src/core/validation';
import type { AreaUnit, Profile } from '@/src/domain/records';

export interface ProfileValues {
  userType: Profile['userType'];
  farmName: string;
  areaUnit: AreaUnit;
}

const USER_TYPES = ['pro', 'hobby'] as const;
const AREA_UNITS = ['ha', 'a'] as const;
const USER_TYPE_ICONS = { pro: Tractor, hobby: Flower2 };

export const profileSchema = v.object({
  userType: v.picklist(USER_TYPES),
  farmName: createOptionalTextSchema(120),
  areaUnit: v.picklist(AREA_UNITS),
});

/** The fields that Onboarding and the profile editor share. */
export function ProfileFields({ form }: { form: EditorForm<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('auth.profile.userType')}>
        <View role="radiogroup" aria-label={t('auth.profile.userType')}>
          <RowCard>
            {USER_TYPES.map((userType) => (
              <OptionRow
                key={userType}
                icon={USER_TYPE_ICONS[userType]}
                title={t(`auth.profile.userTypes.${userType}.title`)}
                subtitle={t(`auth.profile.userTypes.${userType}.message`)}
                isSelected={form.values.userType === userType}
                onPress={() => form.setValues({ userType })}
              />
            ))}
          </RowCard>
        </View>
      </Field>
      <TextField
        label={t('auth.profile.farmName')}
        placeholder={t('auth.profile.farmNamePlaceholder')}
        hint={t('auth.profile.farmNameHint')}
        isOptional
        {...form.bindText('farmName')}
      />
      <SegmentsField
        label={t('auth.profile.areaUnit')}
        options={AREA_UNITS.map((value) => ({
          value,
          label: t(`auth.profile.areaUnits.${value}`),
        }))}
        value={form.values.areaUnit}
        onChange={(areaUnit) => form.setValues({ areaUnit })}
      />
    </>
  );
}
