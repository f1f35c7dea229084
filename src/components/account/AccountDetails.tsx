import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Account } from '../../api/generated/api';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { deleteAccount, renameAccount, signOut } from '../../store/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { Card, ConfirmDialog, Icon, ListRow, Notice, showSuccessToast } from '../common';
import { AccountSummary } from './AccountSummary';
import { DisplayNameSheet } from './DisplayNameSheet';
import { useAccountChange } from './useAccountChange';

export function AccountDetails({ user }: { user: Account }): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { shareText } = useSystemLinks();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeDialog = (): void => setOpenDialog(null);
  const { isSaving, saveChange } = useAccountChange(closeDialog);

  async function handleSignOut(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut());
    showSuccessToast(t('settings.signedOut'));
  }

  return (
    <>
      {user.isSuspended && (
        <Notice tone="warning" title={t('suspension.title')} message={t('suspension.message')} />
      )}
      <Card isList>
        <AccountSummary user={user} />
        <ListRow
          icon="pencil-outline"
          title={t('settings.rename')}
          isDisabled={user.isSuspended}
          onPress={() => setOpenDialog('rename')}
          hasDivider
        />
        <ListRow
          icon="card-account-details-outline"
          title={t('settings.shareId')}
          subtitle={user.id}
          trailing={<Icon name="share-variant-outline" size={20} color="textSecondary" />}
          onPress={() => void shareText(user.id)}
          hasDivider
        />
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut')}
          trailing={isSigningOut ? <ActivityIndicator aria-hidden /> : null}
          isDisabled={isSigningOut}
          onPress={() => void handleSignOut()}
          hasDivider
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('settings.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      </Card>
      {openDialog === 'rename' && (
        <DisplayNameSheet
          title={t('settings.rename')}
          submitLabel={t('settings.saveName')}
          initialName={user.displayName}
          isSubmitting={isSaving}
          onSubmit={name => void saveChange(renameAccount(name), t('settings.renamed'))}
          onClose={closeDialog}
        />
      )}
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={isSaving}
        onConfirm={() => void saveChange(deleteAccount(), t('deletion.done'))}
        onCancel={closeDialog}
      />
    </>
  );
}
