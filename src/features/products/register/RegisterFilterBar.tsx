import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { SearchField } from '@/src/components/form/SearchField';
import { HighlightedText } from '@/src/components/HighlightedText';
import { OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { useFormatter } from '@/src/core/formatter';
import { matchesQuery } from '@/src/core/text';
import { formatCropName, searchCrops } from '@/src/domain/crops';

import { useMyCrops } from '../useMyCrops';
import { PRODUCT_TYPES, type ProductType } from './productTypes';

export interface RegisterSelection {
  crop: string | null;
  type: ProductType | null;
}

export const EMPTY_SELECTION: RegisterSelection = { crop: null, type: null };

interface FilterSheetProps<Value> {
  value: Value | null;
  onPick: (value: Value | null) => void;
  onClose: () => void;
}

function CropFilterSheet({ value, onPick, onClose }: FilterSheetProps<string>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [query, setQuery] = useState('');
  const myCrops = useMyCrops().filter((crop) =>
    matchesQuery(formatCropName(crop, language), query),
  );
  const otherCrops = searchCrops(query, language)
    .map(({ name }) => name)
    .filter((name) => !myCrops.includes(name));
  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={t('products.register.crop')}
      toolbar={
        <SearchField
          label={t('products.register.searchCrop')}
          value={query}
          onChangeText={setQuery}
        />
      }
      onClose={onClose}
    >
      <RowList<string | null>
        scrollResetKey={query}
        sections={[
          { rows: [null] },
          { title: t('products.uses.myCrops'), rows: myCrops },
          { title: t('products.register.otherCrops'), rows: otherCrops },
        ]}
        getRowKey={String}
        renderRow={(crop) => (
          <OptionRow
            title={
              crop ? (
                <HighlightedText text={formatCropName(crop, language)} query={query} />
              ) : (
                t('products.register.anyCrop')
              )
            }
            isSelected={crop === value}
            onPress={() => onPick(crop)}
          />
        )}
      />
    </Sheet>
  );
}

function TypeFilterSheet({ value, onPick, onClose }: FilterSheetProps<ProductType>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('products.register.type')} onClose={onClose}>
      <RowCard>
        {[null, ...PRODUCT_TYPES].map((type) => (
          <OptionRow
            key={String(type)}
            title={type ? t(`products.types.${type}`) : t('products.register.anyType')}
            isSelected={type === value}
            onPress={() => onPick(type)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}

interface RegisterFilterBarProps {
  selection: RegisterSelection;
  onChange: (selection: RegisterSelection) => void;
}

export function RegisterFilterBar({ selection, onChange }: RegisterFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [openFilter, setOpenFilter] = useState<keyof RegisterSelection | null>(null);
  const { crop, type } = selection;
  const closeSheet = (): void => setOpenFilter(null);

  function applyChanges(changes: Partial<RegisterSelection>): void {
    onChange({ ...selection, ...changes });
    closeSheet();
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={crop ? formatCropName(crop, language) : t('products.register.crop')}
          trailingIcon={ChevronDown}
          isSelected={crop !== null}
          onPress={() => setOpenFilter('crop')}
        />
        <Chip
          label={type ? t(`products.types.${type}`) : t('products.register.type')}
          trailingIcon={ChevronDown}
          isSelected={type !== null}
          onPress={() => setOpenFilter('type')}
        />
      </ChipRow>
      {openFilter === 'crop' && (
        <CropFilterSheet
          value={crop}
          onPick={(value) => applyChanges({ crop: value })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'type' && (
        <TypeFilterSheet
          value={type}
          onPick={(value) => applyChanges({ type: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
