import { useTranslation } from 'react-i18next';

import type { ShelterMatch } from '../../domain/bestMatch';
import { getCompassDirection } from '../../domain/compass';
import type { Coordinates } from '../../domain/coordinates';
import { useFormatters } from '../../hooks/useFormatters';

export interface MatchText {
  /** Returns, for example, "1.2 mi northeast · outside the warning area". */
  describePosition(match: ShelterMatch): string;
  /** Returns one phrase for each fact that is not confirmed. */
  listCaveats(match: ShelterMatch): string[];
}

export function useMatchText(origin: Coordinates): MatchText {
  const { t } = useTranslation(['guidance', 'common', 'route', 'shelters']);
  const { formatDistance } = useFormatters();

  return {
    describePosition({ shelter, distanceMeters, isInsideWarningArea }) {
      const position = t('route:straightLine.figure', {
        distance: formatDistance(distanceMeters),
        direction: t(`route:directions.${getCompassDirection(origin, shelter)}`),
      });
      const area = t(isInsideWarningArea ? 'reasons.insideWarning' : 'reasons.outsideWarning');
      return isInsideWarningArea === null ? position : `${position} · ${area}`;
    },
    listCaveats: ({ shelter, isConfirmedOpen, unknownNeeds }) => [
      ...(isConfirmedOpen ? [] : [t('reasons.notConfirmedOpen')]),
      ...(shelter.status === 'verified' ? [] : [t('shelters:status.pending')]),
      ...unknownNeeds.map(need =>
        t('reasons.unknownNeed', { need: t(`common:accommodation.${need}`) }),
      ),
    ],
  };
}
