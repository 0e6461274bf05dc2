import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING, TONES, type Tone } from '@/src/core/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  /** Set in bold before the message. */
  title?: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => unknown }[];
}

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  primary: CircleCheck,
  planned: Info,
  neutral: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  actions,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.content}>
        <Text variant="secondary" color={foreground}>
          {title ? (
            <Text variant="label" color={foreground}>
              {message ? `${title} ` : title}
            </Text>
          ) : null}
          {message}
        </Text>
        {actions && actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="label" color={foreground} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control, flexDirection: 'row', gap: 10 },
  content: { flex: 1 },
  actions: {
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
  },
  action: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
