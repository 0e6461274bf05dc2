import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { PickerField } from '@/src/components/form/PickerField';
import { SearchField } from '@/src/components/form/SearchField';
import { OptionRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { Sheet } from '@/src/components/overlays/Sheet';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails, matchesQuery } from '@/src/core/text';
import { BBCH_CODE_PATTERN, describeBbchStage, listBbchStages } from '@/src/domain/bbch/scales';

interface BbchFieldProps {
  crops: readonly string[];
  value: string | null;
  onChange: (code: string | null) => void;
}

function BbchSheet({
  crops,
  value,
  onChange,
  onClose,
}: BbchFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [query, setQuery] = useState('');
  const typedCode = query.trim();
  const stages = BBCH_CODE_PATTERN.test(typedCode)
    ? [{ code: typedCode, description: describeBbchStage(typedCode, crops, language) }]
    : listBbchStages(crops, language).filter(({ code, description }) =>
        matchesQuery(`bbch ${code} ${description}`, query),
      );

  function pickStage(code: string | null): void {
    onChange(code);
    onClose();
  }

  return (
    <Sheet
      isOpen
      isTall
      title={t('entries.fields.bbchStage')}
      onClose={onClose}
      toolbar={
        <SearchField label={t('entries.bbch.search')} value={query} onChangeText={setQuery} />
      }
    >
      {stages.length === 0 ? (
        <Notice message={t('entries.bbch.noResults')} />
      ) : (
        <RowCard>
          {value !== null && query === '' && (
            <OptionRow
              title={t('entries.bbch.none')}
              isSelected={false}
              onPress={() => pickStage(null)}
            />
          )}
          {stages.map(({ code, description }) => (
            <OptionRow
              key={code}
              title={joinDetails([code, description])}
              isSelected={code === value}
              onPress={() => pickStage(code)}
            />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}

/** Describes the stages of the treated crop. Any other two-digit code can be typed in the search. */
export function BbchField(props: BbchFieldProps): ReactNode {
  const { crops, value } = props;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        isOptional
        label={t('entries.fields.bbchStage')}
        value={value && joinDetails([value, describeBbchStage(value, crops, language)])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BbchSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
