import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/src/components/HighlightedText';
import { ListRow } from '@/src/components/ListRow';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText, joinDetails, matchesQuery } from '@/src/core/text';
import { getThreatName, listRegisterNames, type Threat } from '@/src/domain/threats';

import { THREAT_APPEARANCES } from './threatAppearance';

interface ThreatRowProps {
  threat: Threat;
  query?: string;
  trailing?: ReactNode;
  onPress: () => unknown;
}

export function ThreatRow({ threat, query = '', ...rowProps }: ThreatRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const name = capitalizeText(getThreatName(threat, language));
  // When the search matched another name, the row shows that one so that the result makes sense.
  const matchedName = matchesQuery(name, query)
    ? undefined
    : [threat.latinName, ...listRegisterNames(threat), threat.nameEn].find((otherName) =>
        matchesQuery(otherName, query),
      );
  const details = joinDetails([t(`threats.kinds.${threat.kind}`), matchedName ?? threat.latinName]);
  return (
    <ListRow
      {...rowProps}
      {...THREAT_APPEARANCES[threat.kind]}
      title={<HighlightedText text={name} query={query} />}
      subtitle={<HighlightedText text={details} query={matchedName ? query : ''} />}
    />
  );
}
