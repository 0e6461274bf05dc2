import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';

import type { LineChecks } from './useLineChecks';

const SUBJECTS = ['permit', 'crop', 'dose', 'applications'] as const;

/** Names the checks that passed and those that are unknown, with the register's edition date. */
export function LineCheckSummary({ checks }: { checks: LineChecks }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { product, registerProduct, isRegisterLoading, applications } = checks;
  if (product?.kind !== 'ppp' || isRegisterLoading) return null;

  function listSubjects(status: 'ok' | 'unknown'): string {
    return SUBJECTS.filter((subject) => checks[subject]?.status === status)
      .map((subject) =>
        subject === 'applications' && applications.status === 'ok'
          ? t('checks.applications.withinLimit', applications)
          : t(`checks.subjects.${subject}`),
      )
      .join(', ');
  }

  const passedSubjects = listSubjects('ok');
  const unknownSubjects = listSubjects('unknown');
  const sourceText = registerProduct
    ? t('checks.edition', { day: formatDay(registerProduct.editionDate, 'numeric') })
    : t(product.registerId ? 'checks.registerUnavailable' : 'checks.notInRegister');
  const sentences = [
    passedSubjects && t('checks.passed', { subjects: passedSubjects }),
    unknownSubjects && t('checks.unknown', { subjects: unknownSubjects }),
    sourceText,
  ];
  return <Text variant="secondary">{sentences.filter(Boolean).join(' ')}</Text>;
}
