import { loadHomeWidgetModule } from '@/modules/home-widget/loadHomeWidgetModule';

import type { Widget } from './Widget';

/** Returns null where the app's own native modules are not linked, as in Expo Go. */
export function createHomeWidget(): Widget | null {
  const nativeModule = loadHomeWidgetModule();
  if (!nativeModule) return null;

  return {
    setSnapshot: (snapshot) => nativeModule.setSnapshot(JSON.stringify(snapshot)),
    clearSnapshot: () => nativeModule.setSnapshot(null),
  };
}
