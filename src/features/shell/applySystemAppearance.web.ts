import type { Preferences } from '@/src/stores/preferences';

/** Gives the chosen theme to the browser's own controls, and the language to screen readers. */
export function applySystemAppearance({ theme, language }: Preferences): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}
