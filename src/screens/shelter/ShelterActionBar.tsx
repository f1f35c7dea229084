import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { BottomActionBar, Button, IconButton } from '../../components/common';
import { formatCoordinates } from '../../domain/coordinates';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { getShelterLink } from '../../navigation/linking';

/** The text stands alone, because the recipient may not have the app. */
function createShareMessage(shelter: Shelter): string {
  const lines = [
    shelter.name,
    shelter.address,
    formatCoordinates(shelter),
    shelter.phone,
    getShelterLink(shelter.id),
  ];
  return lines.filter(Boolean).join('\n');
}

export function ShelterActionBar({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('shelters');
  const navigation = useNavigation();
  const { dialPhone, shareText } = useSystemLinks();
  const { phone } = shelter;

  return (
    <BottomActionBar>
      <Button
        label={t('detail.route')}
        icon="near-me"
        onPress={() => navigation.navigate('RoutePicker', { shelterId: shelter.id })}
        style={styles.route}
      />
      {phone !== null && (
        <IconButton
          icon="phone"
          variant="tonal"
          label={t('detail.call')}
          onPress={() => dialPhone(phone)}
        />
      )}
      <IconButton
        icon="share-variant"
        variant="tonal"
        label={t('detail.share')}
        onPress={() => shareText(createShareMessage(shelter))}
      />
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
});
