import type { ReactNode } from 'react';

import { BadgeRow } from '@/src/components/Badge';
import { Column } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';

export function ProductHeading({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <BadgeRow>{children}</BadgeRow>
    </Column>
  );
}
