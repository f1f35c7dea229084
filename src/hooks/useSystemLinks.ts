import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/common/toasts';
import { useServices } from '../services/ServicesContext';
import type { SystemLinks } from '../services/systemLinks';

/** Returns the system links with failures shown as toasts, so that no method rejects. */
export function useSystemLinks(): SystemLinks {
  const { t } = useTranslation();
  const { systemLinks } = useServices();

  return useMemo(() => {
    const reportFailure = (): void => showErrorToast(t('links.openFailed'));
    return {
      shareText: message => systemLinks.shareText(message).catch(reportFailure),
      openUrl: url => systemLinks.openUrl(url).catch(reportFailure),
      openAppSettings: () => systemLinks.openAppSettings().catch(reportFailure),
      dialPhone: phoneNumber =>
        systemLinks
          .dialPhone(phoneNumber)
          .catch(() => showErrorToast(t('links.dialFailed', { phoneNumber }))),
    };
  }, [systemLinks, t]);
}
