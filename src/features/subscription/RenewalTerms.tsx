import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/src/components/Button';
import { Column } from '@/src/components/layout/Section';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { Text } from '@/src/components/Text';
import type { StoreName } from '@/src/services/device/Billing';

const LEGAL_LINKS = [
  { name: 'terms', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { name: 'privacy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
] as const;

/** The disclosure and the links that both stores require beside a subscription offer. */
export function RenewalTerms({ store }: { store: StoreName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="secondary">{t(`subscription.renewalTerms.${store}`)}</Text>
      {LEGAL_LINKS.map(({ name, url }) =>
        url ? (
          <Button
            key={name}
            variant="text"
            label={t(`subscription.links.${name}`)}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ) : null,
      )}
    </Column>
  );
}
