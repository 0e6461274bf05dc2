import { router } from 'expo-router';

/** Goes back, or to the Journal when a link opened this screen with no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
