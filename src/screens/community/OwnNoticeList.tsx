import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnNoticePagesInfiniteQuery } from '../../api/communityApi';
import type { OwnNotice } from '../../api/generated/api';
import { Card, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { usePages } from '../../hooks/usePages';
import { spacing } from '../../theme';
import { OwnList } from './OwnList';

const FAVORABLE_ACTIONS: OwnNotice['action'][] = ['approve', 'dismiss', 'restore', 'reinstate'];

function OwnNoticeCard({ action, shelterName, reason, createdAt }: OwnNotice): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  return (
    <Card edgeTone={FAVORABLE_ACTIONS.includes(action) ? 'success' : 'warning'} style={styles.card}>
      <Text variant="bodyStrong">{t(`contributions.decisions.${action}`)}</Text>
      {reason ? <Text>{reason}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {shelterName ? `${shelterName} · ${formatDate(createdAt)}` : formatDate(createdAt)}
      </Text>
    </Card>
  );
}

/** The moderators' decisions on the user's content and account, with their reasons. */
export function OwnNoticeList(): ReactNode {
  const pages = usePages(useOwnNoticePagesInfiniteQuery());
  return (
    <OwnList
      section="notices"
      pages={pages}
      getItemId={notice => notice.id}
      renderItem={notice => <OwnNoticeCard {...notice} />}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
