import Bug from 'lucide-react-native/icons/bug';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';
import Package from 'lucide-react-native/icons/package';
import Shield from 'lucide-react-native/icons/shield';
import Snail from 'lucide-react-native/icons/snail';
import Sprout from 'lucide-react-native/icons/sprout';

import type { IconComponent } from '@/src/components/Icon';

import type { ProductKind } from './myProducts';
import { parseProductTypes, type ProductType } from './register/productTypes';

export const KIND_ICONS: Record<ProductKind, IconComponent> = {
  ppp: FlaskConical,
  fertiliser: Sprout,
  other: Package,
};

const TYPE_ICONS: Partial<Record<ProductType, IconComponent>> = {
  fungicide: Shield,
  bactericide: Shield,
  insecticide: Bug,
  acaricide: Bug,
  herbicide: Leaf,
  molluscicide: Snail,
};

/** Returns the icon of the first type in the register's comma list. */
export function getTypeIcon(productType: string): IconComponent {
  const type = parseProductTypes(productType)[0]?.type;
  return (type && TYPE_ICONS[type]) ?? FlaskConical;
}
