import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaImport } from '../../hooks/useMediaImport';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { Notice } from '../common';
import { BusyLine } from './BusyLine';

/** Shows the compression in progress and the reasons why items were refused. */
export function MediaImportStatus({
  pendingCount,
  problems,
}: Omit<MediaImport, 'pickMedia'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { openAppSettings } = useSystemLinks();
  const settingsAction = { label: t('common:actions.openSettings'), onPress: openAppSettings };
  return (
    <>
      {problems.map(problem => (
        <Notice
          key={problem}
          tone="danger"
          message={t(`errors.${problem}`)}
          action={problem === 'media_permission_denied' ? settingsAction : undefined}
        />
      ))}
      {pendingCount > 0 && <BusyLine message={t('media.preparing', { count: pendingCount })} />}
    </>
  );
}
