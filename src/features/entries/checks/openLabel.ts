import { router } from 'expo-router';

export function openLabel(registerId: string): void {
  router.push({ pathname: '/register/[id]/label', params: { id: registerId } });
}
