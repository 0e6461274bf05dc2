import Bug from 'lucide-react-native/icons/bug';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { useFormatter } from '@/src/core/formatter';
import { formatCropName } from '@/src/domain/crops';
import type { MyProduct } from '@/src/domain/records';

import { openLabel } from '../checks/openLabel';

interface LineMenuSheetProps {
  isOpen: boolean;
  title: string;
  product: MyProduct | null;
  registerId: string | null;
  crops: readonly string[];
  onChangeReason: () => void;
  onEditLabelValues: (crop: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineMenuSheet({
  isOpen,
  title,
  product,
  registerId,
  crops,
  onChangeReason,
  onEditLabelValues,
  onRemove,
  onClose,
}: LineMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <RowCard>
        <ListRow icon={Bug} title={t('entries.lines.changeReason')} onPress={onChangeReason} />
        {product?.kind === 'ppp' &&
          crops.map((crop) => (
            <ListRow
              key={crop}
              icon={Hourglass}
              title={t('entries.lines.editLabelValues')}
              subtitle={formatCropName(crop, language)}
              onPress={() => onEditLabelValues(crop)}
            />
          ))}
        {registerId ? (
          <ListRow
            icon={FileText}
            title={t('entries.lines.openLabel')}
            onPress={() => {
              onClose();
              openLabel(registerId);
            }}
          />
        ) : null}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('entries.lines.remove')}
          trailing={null}
          onPress={onRemove}
        />
      </RowCard>
    </Sheet>
  );
}
