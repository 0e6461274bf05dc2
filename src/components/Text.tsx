import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/src/core/theme/theme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '@/src/core/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the variants `secondary` and `section`, else to `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'section' ? 'textSecondary' : 'text';
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: colors[color ?? defaultColor] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}
