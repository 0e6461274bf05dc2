import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { SearchField } from '@/src/components/form/SearchField';
import { HighlightedText } from '@/src/components/HighlightedText';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText, matchesQuery, normalizeName } from '@/src/core/text';
import { findThreatById, findThreatByName, searchThreats } from '@/src/domain/threats';
import { useEntries } from '@/src/stores/records';

import { buildChoices, getChoiceKey, listRecentChoices, type ThreatChoice } from './threatChoices';
import { ThreatRow } from './ThreatRow';

interface ThreatPickerSheetProps {
  isOpen: boolean;
  /** The register's names for the chosen products and crops. They are listed first. */
  suggestedNames?: readonly string[];
  /** `onClose` is called first. */
  onPick: (choice: ThreatChoice) => void;
  onClose: () => void;
}

function omitChoices(choices: ThreatChoice[], omittedChoices: ThreatChoice[]): ThreatChoice[] {
  const omittedKeys = new Set(omittedChoices.map(getChoiceKey));
  return choices.filter((choice) => !omittedKeys.has(getChoiceKey(choice)));
}

function OpenThreatPickerSheet({
  suggestedNames = [],
  onPick,
  onClose,
}: ThreatPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const entries = useEntries();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  // A narrower name, such as one species of aphid, stays available as free text.
  const isFreeTextOffered =
    typedName !== '' &&
    normalizeName(findThreatByName(typedName)?.name ?? '') !== normalizeName(typedName);

  const matches = searchThreats(query, language).map(({ id, name }) => ({ threatId: id, name }));
  const isMatch = ({ threatId, name }: ThreatChoice): boolean =>
    threatId ? matches.some((match) => match.threatId === threatId) : matchesQuery(name, query);
  const suggested = buildChoices(suggestedNames).filter(isMatch);
  const recent = omitChoices(listRecentChoices(entries).filter(isMatch), suggested);

  function pickChoice(choice: ThreatChoice): void {
    onClose();
    onPick(choice);
  }

  function renderChoice(choice: ThreatChoice): ReactNode {
    const threat = findThreatById(choice.threatId);
    const rowProps = { trailing: null, onPress: () => pickChoice(choice) };
    if (threat) return <ThreatRow {...rowProps} threat={threat} query={query} />;
    const title = <HighlightedText text={capitalizeText(choice.name)} query={query} />;
    return <ListRow {...rowProps} icon={Target} tone="neutral" title={title} />;
  }

  const freeTextRow = (
    <RowCard>
      <ListRow
        icon={Pencil}
        tone="neutral"
        title={t('threats.picker.useText', { name: typedName })}
        subtitle={t('threats.picker.useTextHint')}
        trailing={null}
        onPress={() => pickChoice({ threatId: null, name: typedName })}
      />
    </RowCard>
  );

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={t('threats.picker.title')}
      toolbar={
        <SearchField label={t('threats.picker.search')} value={query} onChangeText={setQuery} />
      }
      onClose={onClose}
    >
      <RowList
        scrollResetKey={query}
        sections={[
          { title: t('threats.picker.suggested'), rows: suggested },
          { title: t('threats.picker.recent'), rows: recent },
          { title: t('threats.picker.all'), rows: omitChoices(matches, [...suggested, ...recent]) },
        ]}
        getRowKey={getChoiceKey}
        renderRow={renderChoice}
        footer={isFreeTextOffered && freeTextRow}
      />
    </Sheet>
  );
}

export function ThreatPickerSheet(props: ThreatPickerSheetProps): ReactNode {
  return props.isOpen ? <OpenThreatPickerSheet {...props} /> : null;
}
