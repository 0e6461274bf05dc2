import { Appearance } from 'react-native';

import type { Preferences } from '@/src/stores/preferences';

/** Makes the keyboard and the system pickers follow the chosen theme. */
export function applySystemAppearance({ theme }: Preferences): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
