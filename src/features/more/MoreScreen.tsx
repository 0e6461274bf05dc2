import { router, type Href } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import type { IconComponent } from '@/src/components/Icon';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import type { more } from '@/src/core/i18n/locales/pl/more';
import { TRIAL_ENTRY_LIMIT } from '@/src/domain/trial';
import { useEntitlement, useProfile } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';

interface LinkRowProps {
  name: keyof typeof more.links;
  href: Href;
  icon: IconComponent;
}

function LinkRow({ name, href, icon }: LinkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`more.links.${name}.title`)}
      subtitle={t(`more.links.${name}.subtitle`)}
      onPress={() => router.push(href)}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, entriesUsed } = useEntitlement();
  const email = useSession((session) => session.email);
  const farmName = useProfile()?.farmName;

  return (
    <Screen header="tab" title={t('common.tabs.more')}>
      <Section title={farmName ?? t('more.farm')}>
        <RowCard>
          <LinkRow name="export" href="/export" icon={ClipboardCheck} />
          <LinkRow name="purchases" href="/purchases" icon={ReceiptText} />
          <LinkRow name="analytics" href="/analytics" icon={ChartColumn} />
          <LinkRow name="contractors" href="/contractors" icon={Users} />
        </RowCard>
      </Section>
      <Section title={t('more.tools')}>
        <RowCard>
          <LinkRow name="calculator" href="/calculator" icon={Calculator} />
          <LinkRow name="threats" href="/threats" icon={Bug} />
        </RowCard>
      </Section>
      <Section title={t('more.account')}>
        <RowCard>
          <ListRow
            icon={BadgeCheck}
            tone={status === 'active' ? 'primary' : 'warning'}
            title={t('more.subscription')}
            subtitle={t(`more.subscriptionStatus.${status}`, {
              used: Math.min(entriesUsed, TRIAL_ENTRY_LIMIT),
              limit: TRIAL_ENTRY_LIMIT,
            })}
            onPress={() => router.push('/subscription')}
          />
          <ListRow
            icon={Settings}
            tone="neutral"
            title={t('settings.title')}
            subtitle={email}
            onPress={() => router.push('/settings')}
          />
        </RowCard>
      </Section>
      <Section title={t('more.data')}>
        <RowCard>
          <LinkRow name="notSent" href="/not-sent" icon={CloudUpload} />
          <LinkRow name="deletedEntries" href="/deleted-entries" icon={ArchiveRestore} />
        </RowCard>
      </Section>
    </Screen>
  );
}
