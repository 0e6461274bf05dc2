import Bug from 'lucide-react-native/icons/bug';
import Leaf from 'lucide-react-native/icons/leaf';
import Microscope from 'lucide-react-native/icons/microscope';

export const THREAT_APPEARANCES = {
  disease: { icon: Microscope, tone: 'planned' },
  pest: { icon: Bug, tone: 'warning' },
  weed: { icon: Leaf, tone: 'primary' },
} as const;
