import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/src/components/form/PickerField';
import { SearchField } from '@/src/components/form/SearchField';
import { ListRow, OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { useFormatter } from '@/src/core/formatter';
import type { Language } from '@/src/core/language';
import { joinDetails, matchesQuery } from '@/src/core/text';
import { findCrop, formatCropName, getCropKey, searchCrops } from '@/src/domain/crops';
import type { Plot } from '@/src/domain/records';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlots } from '@/src/stores/records';

import { getCropIcon } from './plotAppearance';

export interface CropChoice {
  name: string;
  eppoCode: string | null;
}

interface CropFieldProps {
  label: string;
  value: string;
  onChange: (crop: CropChoice) => void;
  error?: string;
}

export function CropField({ label, value, onChange, error }: CropFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={formatCropName(value, language)}
        placeholder={t('plots.cropPicker.placeholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CropSheet title={label} value={value} onPick={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface CropSheetProps {
  title: string;
  value: string;
  onPick: (crop: CropChoice) => void;
  onClose: () => void;
}

interface CropOption extends CropChoice {
  source: 'plots' | 'catalog' | 'query';
}

/** Lists the crops of the user's plots, then the catalog, then the query as free text. */
function listCropOptions(plots: readonly Plot[], query: string, language: Language): CropOption[] {
  const options = new Map<string, CropOption>();
  function addOption(option: CropOption): void {
    const key = getCropKey(option.name);
    if (key && !options.has(key)) options.set(key, option);
  }

  for (const { crop, eppoCode } of plots) {
    if (matchesQuery(`${crop} ${formatCropName(crop, language)}`, query)) {
      addOption({
        name: crop,
        eppoCode: eppoCode ?? findCrop(crop)?.eppoCode ?? null,
        source: 'plots',
      });
    }
  }
  for (const { name, eppoCode } of searchCrops(query, language))
    addOption({ name, eppoCode, source: 'catalog' });
  addOption({ name: query.trim(), eppoCode: findCrop(query)?.eppoCode ?? null, source: 'query' });
  return [...options.values()];
}

export function CropSheet({ title, value, onPick, onClose }: CropSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { isProfessional } = useEntrySettings();
  const plots = usePlots();
  const [query, setQuery] = useState('');

  function renderOption({ name, eppoCode, source }: CropOption): ReactNode {
    const handlePress = (): void => {
      onPick({ name, eppoCode });
      onClose();
    };
    if (source === 'query') {
      return (
        <ListRow
          icon={Plus}
          title={t('plots.cropPicker.useText', { name })}
          subtitle={t('plots.cropPicker.useTextHint')}
          trailing={null}
          onPress={handlePress}
        />
      );
    }
    return (
      <OptionRow
        icon={getCropIcon(name)}
        title={formatCropName(name, language)}
        subtitle={joinDetails([
          isProfessional && eppoCode,
          source === 'plots' && t('plots.cropPicker.ownCrop'),
        ])}
        isSelected={name === value}
        onPress={handlePress}
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={title}
      isScrollable={false}
      toolbar={
        <SearchField label={t('plots.cropPicker.search')} value={query} onChangeText={setQuery} />
      }
      onClose={onClose}
    >
      <RowList
        sections={[{ rows: listCropOptions(plots, query, language) }]}
        getRowKey={({ name }) => name}
        scrollResetKey={query}
        renderRow={renderOption}
      />
    </Sheet>
  );
}
