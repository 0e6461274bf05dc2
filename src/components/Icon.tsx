import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useColors } from '@/src/core/theme/theme';
import { RADIUS, TONES, type ColorName, type Tone } from '@/src/core/theme/tokens';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconComponent;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
