import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '../../domain/coordinates';
import { getGoBagProgress } from '../../domain/goBag';
import { PLAN_SLOTS, type Plan } from '../../domain/plan';
import { useAlertText } from '../../hooks/useAlertText';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useAppSelector } from '../../store/hooks';
import { selectGoBag } from '../../store/slices/goBagSlice';

export interface ShareMessages {
  sharePlan(placeLabel: string, plan: Plan): void;
  shareSafeMessage(): void;
}

/** The messages are plain text without links, so that they work as an SMS to any phone. */
export function useShareMessages(): ShareMessages {
  const { t } = useTranslation('guidance');
  const { shareText } = useSystemLinks();
  const { formatTime } = useAlertText();
  const { position, status } = useDeviceLocation();
  const goBag = useAppSelector(selectGoBag);

  return {
    sharePlan(placeLabel, plan) {
      const shelterLines = PLAN_SLOTS.flatMap(slot => {
        const shelter = plan[slot];
        if (shelter === null) {
          return [];
        }
        const parts = [shelter.name, shelter.address ?? formatCoordinates(shelter), shelter.phone];
        return t(`share.${slot}`, { shelter: parts.filter(Boolean).join(', ') });
      });
      const { packedCount, totalCount } = getGoBagProgress(goBag);
      const goBagLine = t('share.goBag', { packedCount, totalCount });
      void shareText(
        [t('share.title', { label: placeLabel }), ...shelterLines, goBagLine].join('\n'),
      );
    },
    shareSafeMessage() {
      const now = Date.now();
      const lines = [t('share.safe', { time: formatTime(new Date(now).toISOString(), now) })];
      if (position && status === 'available') {
        lines.push(t('share.position', { coordinates: formatCoordinates(position) }));
      }
      void shareText(lines.join('\n'));
    },
  };
}
