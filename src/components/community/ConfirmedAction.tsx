import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContributionAction } from '../../hooks/useContributionAction';
import { ConfirmDialog } from '../common';

interface ConfirmedActionProps {
  /** Selects the texts under `community:confirm`. */
  action: 'deleteShelter' | 'deleteMedia' | 'deleteRating' | 'deleteReport' | 'block';
  /** The name of the shelter or the contributor. */
  name?: string;
  send: () => Promise<unknown>;
  onSuccess?: () => void;
  renderButton: (requestConfirmation: () => void, isSending: boolean) => ReactNode;
}

/** A button whose destructive write runs after a confirmation. */
export function ConfirmedAction({
  action,
  name = '',
  send,
  onSuccess,
  renderButton,
}: ConfirmedActionProps): ReactNode {
  const { t } = useTranslation('community');
  const { isSending, sendContribution } = useContributionAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction(): void {
    setIsConfirming(false);
    void sendContribution({
      send,
      onSuccess,
      successMessage: t(`confirm.${action}.done`, { name }),
    });
  }

  return (
    <>
      {renderButton(() => setIsConfirming(true), isSending)}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t(`confirm.${action}.title`, { name })}
        message={t(`confirm.${action}.message`, { name })}
        confirmLabel={t(`confirm.${action}.button`)}
        onConfirm={confirmAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
