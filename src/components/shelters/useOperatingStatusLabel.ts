import { useTranslation } from 'react-i18next';

import { getOperatingStatus, type OperatingStatusReport } from '../../domain/operatingStatus';
import type { OperatingStatus } from '../../domain/shelter';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

export interface OperatingStatusLabel {
  /** The status now, after any lapse. */
  status: OperatingStatus;
  name: string;
  /** How long ago an open, full or closed status was confirmed. */
  age: string | null;
  /** The name and the age together. */
  text: string;
}

export function useOperatingStatusLabel(report: OperatingStatusReport): OperatingStatusLabel {
  const { t } = useTranslation('shelters');
  const { formatAge } = useFormatters();
  const now = useNow();
  const status = getOperatingStatus(report, now);
  const confirmedAt = report.operatingStatusConfirmedAt;

  const name = t(`operatingStatus.${status === 'unknown' && confirmedAt ? 'unconfirmed' : status}`);
  const age =
    confirmedAt && status !== 'unknown' && status !== 'standby'
      ? formatAge(confirmedAt, now)
      : null;
  return { status, name, age, text: age ? `${name} · ${age}` : name };
}
