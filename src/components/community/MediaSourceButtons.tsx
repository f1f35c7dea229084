import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaSource } from '../../services/mediaPicker';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../common';

const SOURCES: { source: MediaSource; icon: IconName }[] = [
  { source: 'library', icon: 'image-multiple' },
  { source: 'photoCamera', icon: 'camera' },
  { source: 'videoCamera', icon: 'video' },
];

interface MediaSourceButtonsProps {
  isDisabled: boolean;
  onSelect: (source: MediaSource) => void;
}

export function MediaSourceButtons({ isDisabled, onSelect }: MediaSourceButtonsProps): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          aria-label={t(`media.sources.${source}`)}
          disabled={isDisabled}
          onPress={() => onSelect(source)}
          style={styles.button}
        >
          <Icon name={icon} size={26} color="info" />
          <Text variant="label" color="info" align="center">
            {t(`media.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
}));
