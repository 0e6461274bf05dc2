import { compareText } from '@/src/core/text';
import { getCropKey } from '@/src/domain/crops';
import { usePlots } from '@/src/stores/records';

/** Returns the distinct crops of the plots that are not archived. */
export function useMyCrops(): string[] {
  const crops = usePlots().flatMap(({ archived, crop }) => (archived || !crop ? [] : crop));
  return [...new Map(crops.map((crop) => [getCropKey(crop), crop])).values()].sort(compareText);
}
