import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../layout/Section';
import { ListRow } from '../ListRow';

interface DisclosureProps {
  children: ReactNode;
  title?: string;
  /** The values of the folded fields, so that nothing is saved unseen. */
  summary?: string;
  isInitiallyOpen?: boolean;
  /** Unfolds the fields, so that an error is never hidden. */
  hasError?: boolean;
}

/** Folds a form's rare fields under "Więcej szczegółów". */
export function Disclosure({
  children,
  title,
  summary,
  isInitiallyOpen = false,
  hasError = false,
}: DisclosureProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Column gap="lg">
      <RowCard>
        <ListRow
          title={title ?? t('common.actions.moreDetails')}
          subtitle={isOpen ? undefined : summary}
          isExpanded={isOpen}
          trailing={
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} color="textSecondary" />
          }
          onPress={() => setIsOpen(!isOpen)}
        />
      </RowCard>
      {isOpen && children}
    </Column>
  );
}
