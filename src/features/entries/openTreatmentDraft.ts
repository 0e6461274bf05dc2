import { router } from 'expo-router';

import type { TreatmentPrefill } from './editor/treatmentPrefill';

/** Opens the Treatment editor with these values. They travel in the route, so a reload keeps them. */
export function openTreatmentDraft(prefill: TreatmentPrefill): void {
  router.push({
    pathname: '/entries/new',
    params: { type: 'treatment', prefill: JSON.stringify(prefill) },
  });
}
