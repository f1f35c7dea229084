import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShelterMatch } from '../../domain/bestMatch';
import type { Hazard } from '../../domain/hazards';
import { ACCOMMODATION_ICONS, HAZARD_ICONS } from '../../theme/icons';
import { Pill, PillGroup } from '../common';
import { OperatingStatusPill, ShelterStatusPill } from '../shelters/ShelterBadges';

interface MatchPillsProps {
  match: ShelterMatch;
  hazard: Hazard | null;
}

function groupPills(pills: ReactNode[]): ReactNode {
  return pills.some(Boolean) && <PillGroup>{pills}</PillGroup>;
}

/** What is not confirmed about a suggested shelter. */
export function MatchCaveats({ match, hazard }: MatchPillsProps): ReactNode {
  const { t } = useTranslation(['guidance', 'common']);
  const { status } = match.shelter;

  return groupPills([
    !match.isConfirmedOpen && (
      <Pill
        key="open"
        label={t('reasons.notConfirmedOpen')}
        tone="warning"
        icon="clock-alert-outline"
      />
    ),
    status !== 'verified' && <ShelterStatusPill key="status" status={status} />,
    hazard && !match.isHazardStated && (
      <Pill
        key="hazard"
        label={t('reasons.hazardUnstated', { hazard: t(`common:hazards.${hazard}`) })}
        tone="warning"
        icon={HAZARD_ICONS[hazard]}
      />
    ),
    ...match.unknownNeeds.map(need => (
      <Pill
        key={need}
        label={t('reasons.unknownNeed', { need: t(`common:accommodation.${need}`) })}
        tone="warning"
        icon={ACCOMMODATION_ICONS[need]}
      />
    )),
  ]);
}

/** What is confirmed about a suggested shelter. */
export function MatchReasons({ match, hazard }: MatchPillsProps): ReactNode {
  const { t } = useTranslation(['guidance', 'common']);
  const { status } = match.shelter;

  return groupPills([
    match.isConfirmedOpen && <OperatingStatusPill key="open" shelter={match.shelter} />,
    status === 'verified' && <ShelterStatusPill key="status" status={status} />,
    hazard && match.isHazardStated && (
      <Pill
        key="hazard"
        label={t('reasons.hazardStated', { hazard: t(`common:hazards.${hazard}`) })}
        tone="info"
        icon={HAZARD_ICONS[hazard]}
      />
    ),
    ...match.confirmedNeeds.map(need => (
      <Pill
        key={need}
        label={t(`common:accommodation.${need}`)}
        tone="info"
        icon={ACCOMMODATION_ICONS[need]}
      />
    )),
  ]);
}
