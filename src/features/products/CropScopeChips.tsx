import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/src/components/Chip';

interface CropScopeChipsProps {
  isAllSelected: boolean;
  onChange: (isAllSelected: boolean) => void;
}

/** Switches a list between the user's crops and all crops. */
export function CropScopeChips({ isAllSelected, onChange }: CropScopeChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('products.uses.myCrops')}
        isSelected={!isAllSelected}
        onPress={() => onChange(false)}
      />
      <Chip
        role="radio"
        label={t('products.uses.all')}
        isSelected={isAllSelected}
        onPress={() => onChange(true)}
      />
    </ChipRow>
  );
}
