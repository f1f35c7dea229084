import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListBlockedUsersQuery,
  useUnblockUserMutation,
  type Author,
} from '../../api/generated/api';
import { Button, Card, ListRow } from '../../components/common';
import { useContributionAction } from '../../hooks/useContributionAction';
import { usePages } from '../../hooks/usePages';
import { OwnList } from './OwnList';

function BlockedUserCard({ id, displayName: name }: Author): ReactNode {
  const { t } = useTranslation('community');
  const [unblockUser] = useUnblockUserMutation();
  const { isSending, sendContribution } = useContributionAction();
  const button = (
    <Button
      label={t('blocks.unblock')}
      accessibilityLabel={t('blocks.unblockUser', { name })}
      variant="secondary"
      isCompact
      isLoading={isSending}
      onPress={() =>
        sendContribution({
          send: () => unblockUser({ id }).unwrap(),
          successMessage: t('blocks.unblocked', { name }),
        })
      }
    />
  );
  return (
    <Card isList>
      <ListRow icon="account-cancel" tone="neutral" title={name} trailing={button} />
    </Card>
  );
}

export function BlockedUserList(): ReactNode {
  const { currentData, ...query } = useListBlockedUsersQuery();
  // The server returns the whole list as one page.
  const pages = usePages({ ...query, currentData: currentData && { pages: [currentData] } });
  return (
    <OwnList
      section="blocks"
      pages={pages}
      getItemId={user => user.id}
      renderItem={user => <BlockedUserCard {...user} />}
    />
  );
}
