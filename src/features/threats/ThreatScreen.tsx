import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { Card, RowCard } from '@/src/components/Card';
import { Disclosure } from '@/src/components/form/Disclosure';
import { Screen } from '@/src/components/layout/Screen';
import { Column, Section } from '@/src/components/layout/Section';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText } from '@/src/core/text';
import {
  findThreatById,
  getThreatName,
  listGroupMembers,
  listRegisterNames,
  type Threat,
} from '@/src/domain/threats';

import { THREAT_APPEARANCES } from './threatAppearance';
import { ThreatProducts } from './ThreatProducts';
import { ThreatRow } from './ThreatRow';

function ThreatLinks({ threats }: { threats: Threat[] }): ReactNode {
  return (
    <RowCard>
      {threats.map((threat) => (
        <ThreatRow
          key={threat.id}
          threat={threat}
          onPress={() => router.push(`/threats/${threat.id}`)}
        />
      ))}
    </RowCard>
  );
}

export function ThreatScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const threat = findThreatById(id);
  if (!threat) return <MissingRecordScreen />;
  const isPolish = language === 'pl';
  const otherNames = isPolish ? threat.otherNames : listRegisterNames(threat);
  const group = findThreatById(threat.groupId);
  const members = listGroupMembers(threat.id);

  return (
    <Screen>
      <Column gap="xs">
        <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
          {capitalizeText(getThreatName(threat, language))}
        </Text>
        <Text color="textSecondary">{threat.latinName}</Text>
        <Badge {...THREAT_APPEARANCES[threat.kind]} label={t(`threats.kinds.${threat.kind}`)} />
      </Column>
      <Card>
        <Text>{isPolish ? threat.description : threat.descriptionEn}</Text>
        {otherNames.length > 0 && (
          <Text variant="secondary">
            {t('threats.detail.otherNames', { names: otherNames.join(', ') })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {t('threats.detail.descriptionNote')}
        </Text>
      </Card>
      {group && !threat.host && (
        <Section title={t('threats.detail.group')}>
          <Text variant="secondary">{t('threats.detail.groupHint')}</Text>
          <ThreatLinks threats={[group]} />
        </Section>
      )}
      {members.length > 0 && (
        <Disclosure title={t('threats.detail.members', { memberCount: members.length })}>
          <ThreatLinks threats={members} />
        </Disclosure>
      )}
      <ThreatProducts threat={threat} />
    </Screen>
  );
}
