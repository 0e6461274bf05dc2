import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Clover from 'lucide-react-native/icons/clover';
import Flower from 'lucide-react-native/icons/flower';
import Grape from 'lucide-react-native/icons/grape';
import Leaf from 'lucide-react-native/icons/leaf';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Nut from 'lucide-react-native/icons/nut';
import Sprout from 'lucide-react-native/icons/sprout';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Wheat from 'lucide-react-native/icons/wheat';

import type { IconComponent } from '@/src/components/Icon';
import type { Language } from '@/src/core/language';
import { joinDetails, matchesQuery } from '@/src/core/text';
import { findCrop, formatCropName, type CropGroup } from '@/src/domain/crops';
import type { AreaUnit, Plot } from '@/src/domain/records';
import { formatArea } from '@/src/features/entries/describeEntry';

const CROP_GROUP_ICONS: Partial<Record<CropGroup, IconComponent>> = {
  pomeFruit: Apple,
  stoneFruit: Cherry,
  nut: Nut,
  grape: Grape,
  cereal: Wheat,
  maize: Wheat,
  oilseed: Flower,
  pulse: Bean,
  podVegetable: Bean,
  forage: Clover,
  brassica: LeafyGreen,
  leafVegetable: LeafyGreen,
  rootVegetable: Carrot,
  herb: Leaf,
  ornamental: Flower,
  forest: TreePine,
};

export function getCropIcon(cropName: string): IconComponent {
  const crop = findCrop(cropName);
  return (crop && CROP_GROUP_ICONS[crop.group]) ?? Sprout;
}

/** Returns "Jabłoń · Idared · 2,5 ha". */
export function describePlot(plot: Plot, areaUnit: AreaUnit, language: Language): string {
  return joinDetails([
    formatCropName(plot.crop, language),
    plot.variety,
    formatArea(plot.areaHa, areaUnit, language),
  ]);
}

/** A quarter also matches by the name of its parent. */
export function searchPlots(
  plots: readonly Plot[],
  query: string,
  language: Language,
): readonly Plot[] {
  if (query.trim() === '') return plots;
  const namesById = new Map<Plot['parentId'], string>(plots.map(({ id, name }) => [id, name]));
  return plots.filter(({ name, parentId, crop, variety }) =>
    matchesQuery(
      joinDetails([name, namesById.get(parentId), formatCropName(crop, language), variety]),
      query,
    ),
  );
}
