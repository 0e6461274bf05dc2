import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { FormSheet } from '@/src/components/form/FormSheet';
import { PickerField } from '@/src/components/form/PickerField';
import { SearchField } from '@/src/components/form/SearchField';
import { OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { matchesQuery } from '@/src/core/text';
import { useContractors, useRecord } from '@/src/stores/records';

import { ContactFields } from './ContactFields';
import { useContractorForm } from './useContractorForm';

interface ContractorFieldProps {
  value: string | null;
  onChange: (contractorId: string | null) => void;
  /** The name that the entry recorded, shown when the contractor has since been deleted. */
  fallbackName?: string | null;
}

/** Above this many contractors the sheet has a search field. */
const MAX_UNSEARCHED_COUNT = 6;

export function ContractorField({
  value,
  onChange,
  fallbackName,
}: ContractorFieldProps): ReactNode {
  const { t } = useTranslation();
  const contractor = useRecord('contractors', value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('contractors.field.label')}
        value={value && (contractor?.name ?? fallbackName)}
        placeholder={t('contractors.field.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContractorSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function ContractorSheet({
  value,
  onChange,
  onClose,
}: ContractorFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const contractors = useContractors();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const isSearchable = contractors.length > MAX_UNSEARCHED_COUNT;

  function pickContractor(contractorId: string | null): void {
    onChange(contractorId);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('contractors.field.label')}
      isTall={isSearchable}
      toolbar={
        isSearchable && (
          <SearchField label={t('contractors.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        <Button
          variant="soft"
          icon={Plus}
          label={t('contractors.add')}
          onPress={() => setIsAdding(true)}
        />
      }
      onClose={onClose}
    >
      <RowCard>
        <OptionRow
          title={t('contractors.field.none')}
          isSelected={!value}
          onPress={() => pickContractor(null)}
        />
        {contractors
          .filter(({ name }) => matchesQuery(name, query))
          .map(({ id, name, phone }) => (
            <OptionRow
              key={id}
              title={name}
              subtitle={phone}
              isSelected={id === value}
              onPress={() => pickContractor(id)}
            />
          ))}
      </RowCard>
      {isAdding && (
        <NewContractorSheet onCreated={pickContractor} onClose={() => setIsAdding(false)} />
      )}
    </Sheet>
  );
}

interface NewContractorSheetProps {
  onCreated: (contractorId: string) => void;
  onClose: () => void;
}

function NewContractorSheet({ onCreated, onClose }: NewContractorSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useContractorForm(undefined, onCreated);
  return (
    <FormSheet
      title={t('contractors.editor.newTitle')}
      submitLabel={t('contractors.editor.save')}
      form={form}
      onClose={onClose}
    >
      <ContactFields form={form} />
    </FormSheet>
  );
}
