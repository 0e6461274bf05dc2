import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import type { CropCheck } from '@/src/domain/checks/checkCrop';
import type { DoseCheck } from '@/src/domain/checks/checkDose';
import type { PermitCheck } from '@/src/domain/checks/checkPermit';
import { formatCropName } from '@/src/domain/crops';

import type { LineChecks } from './useLineChecks';

const MAX_LISTED_CROP_COUNT = 3;

function PermitNotice({ check }: { check: PermitCheck }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  if (check.status !== 'warning') return null;
  switch (check.cause) {
    case 'gracePeriod':
      return (
        <Notice
          tone="warning"
          message={t(
            `checks.permit.${check.permitExpiry < today ? 'gracePeriod' : 'laterGracePeriod'}`,
            {
              permitExpiry: formatDay(check.permitExpiry, 'numeric'),
              useByDate: formatDay(check.useByDate, 'numeric'),
            },
          )}
        />
      );
    case 'expired': {
      const key = check.lastUseDay < today ? 'expired' : 'laterExpired';
      return (
        <Notice
          tone="danger"
          title={t(`checks.permit.${key}Title`)}
          message={t(`checks.permit.${key}`, { day: formatDay(check.lastUseDay, 'numeric') })}
        />
      );
    }
    case 'withdrawn':
      return (
        <Notice
          tone="warning"
          title={t('checks.permit.withdrawnTitle')}
          message={t('checks.permit.withdrawn')}
        />
      );
  }
}

function CropNotice({ check }: { check: CropCheck }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  if (check.status === 'ok') return null;
  if (check.status === 'unknown') {
    const crops = check.registerCrops.slice(0, MAX_LISTED_CROP_COUNT).join(', ');
    return crops ? <Notice message={t('checks.crop.uncertain', { crops })} /> : null;
  }
  const crops = check.crops.map((name) => formatCropName(name, language).toLowerCase()).join(', ');
  return (
    <Notice
      tone="warning"
      title={t('checks.crop.title')}
      message={t('checks.crop.message', { crops })}
    />
  );
}

function DoseNotice({ check }: { check: DoseCheck }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  const [isTextToggled, setIsTextToggled] = useState(false);
  if (check.status === 'ok') return null;
  if (check.status === 'warning') {
    const limit = formatQuantity(check.limit.value, check.limit.unit, 6);
    return (
      <Notice
        tone="warning"
        title={t('checks.dose.title')}
        message={t('checks.dose.message', { crop: formatCropName(check.crop, language), limit })}
      />
    );
  }
  if (check.registerTexts.length === 0) return null;
  // Between two limits only the register's text can tell which one applies, so it starts unfolded.
  const isTextShown = (check.cause === 'severalLimits') !== isTextToggled;
  return (
    <Notice
      message={[t(`checks.dose.${check.cause}`), ...(isTextShown ? check.registerTexts : [])].join(
        '\n\n',
      )}
      actions={[
        {
          label: t(isTextShown ? 'checks.dose.hideText' : 'checks.dose.showText'),
          onPress: () => setIsTextToggled(!isTextToggled),
        },
      ]}
    />
  );
}

/** The four label warnings of one product line. None of them blocks a save. */
export function LineCheckNotices({ checks }: { checks: LineChecks }): ReactNode {
  const { t } = useTranslation();
  const { permit, crop, dose, applications } = checks;
  return (
    <>
      {permit && <PermitNotice check={permit} />}
      {crop && <CropNotice check={crop} />}
      {dose && <DoseNotice check={dose} />}
      {applications.status === 'warning' && (
        <Notice
          tone="warning"
          title={t('checks.applications.title')}
          message={t('checks.applications.message', applications)}
        />
      )}
    </>
  );
}
