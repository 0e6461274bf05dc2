import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_DROP_PATH, LOGO_LEAF_PATH } from '@/src/core/theme/logo';
import { useColors } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';

import { Text } from './Text';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  const { primary } = useColors();
  return (
    <View style={styles.logo}>
      <View aria-hidden>
        <Svg
          width={30}
          height={30}
          viewBox="0 0 24 24"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={LOGO_DROP_PATH} fill="none" stroke={primary} strokeWidth={1.5} />
          <Path d={LOGO_LEAF_PATH} fill={primary} stroke={primary} />
        </Svg>
      </View>
      <Text variant="heading" color="primary">
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
