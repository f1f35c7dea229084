import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShelterMatch } from '../../domain/bestMatch';
import type { Hazard } from '../../domain/hazards';
import { ACCOMMODATION_ICONS, HAZARD_ICONS } from '../../theme/icons';
import { Pill, PillGroup } from '../common';
import { OperatingStatusPill, ShelterStatusPill } from '../shelters/ShelterBadges';

interface MatchReasonsProps {
  match: ShelterMatch;
  hazard: Hazard | null;
}

/** Why a shelter was chosen, and what about it is not confirmed. */
export function MatchReasons({ match, hazard }: MatchReasonsProps): ReactNode {
  const { t } = useTranslation(['guidance', 'common']);

  return (
    <PillGroup>
      {match.isConfirmedOpen ? (
        <OperatingStatusPill shelter={match.shelter} />
      ) : (
        <Pill label={t('reasons.notConfirmedOpen')} tone="warning" icon="clock-alert-outline" />
      )}
      <ShelterStatusPill status={match.shelter.status} />
      {hazard && (
        <Pill
          label={t(match.isHazardStated ? 'reasons.hazardStated' : 'reasons.hazardUnstated', {
            hazard: t(`common:hazards.${hazard}`),
          })}
          tone={match.isHazardStated ? 'info' : 'warning'}
          icon={HAZARD_ICONS[hazard]}
        />
      )}
      {match.confirmedNeeds.map(need => (
        <Pill
          key={need}
          label={t(`common:accommodation.${need}`)}
          tone="info"
          icon={ACCOMMODATION_ICONS[need]}
        />
      ))}
      {match.unknownNeeds.map(need => (
        <Pill
          key={need}
          label={t('reasons.unknownNeed', { need: t(`common:accommodation.${need}`) })}
          tone="warning"
          icon={ACCOMMODATION_ICONS[need]}
        />
      ))}
    </PillGroup>
  );
}
