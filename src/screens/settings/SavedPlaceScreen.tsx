import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, ConfirmDialog, Screen, TextField } from '../../components/common';
import { PlaceLocationField } from '../../components/settings/PlaceLocationField';
import { useSavedPlaceForm } from '../../hooks/useSavedPlaceForm';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { placeRemoved, placeSaved } from '../../store/slices/savedPlacesSlice';

const SUGGESTION_KEYS = ['home', 'work', 'school'] as const;

export function SavedPlaceScreen({ navigation, route }: RootScreenProps<'SavedPlace'>): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const form = useSavedPlaceForm(route.params?.placeId);
  const [dialog, setDialog] = useState<'discard' | 'remove' | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const { original } = form;
  const suggestions = SUGGESTION_KEYS.map(key => t(`places.suggestions.${key}`)).filter(
    label => !form.otherLabels.includes(label),
  );

  usePreventRemove(form.isDirty && !isFinished, () => setDialog('discard'));
  // Leaves in an effect, because the guard above is lifted only after a render.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishEditing(): void {
    setDialog(null);
    setIsFinished(true);
  }

  function savePlace(): void {
    const place = form.validate();
    if (place) {
      dispatch(placeSaved(place));
      finishEditing();
    }
  }

  function removePlace(placeId: string): void {
    dispatch(placeRemoved(placeId));
    finishEditing();
  }

  return (
    <Screen
      title={t(original ? 'places.edit' : 'places.add')}
      leading="close"
      footer={<Button label={t('places.save')} onPress={savePlace} style={styles.fill} />}
    >
      <View>
        <TextField
          label={t('places.label')}
          hint={t('places.labelHint')}
          error={form.labelError && t(`places.errors.${form.labelError}`)}
          value={form.label}
          onChangeText={form.setLabel}
          autoCapitalize="words"
        />
        {!original && (
          <ChipGroup>
            {suggestions.map(label => (
              <Chip key={label} label={label} onPress={() => form.setLabel(label)} />
            ))}
          </ChipGroup>
        )}
      </View>
      <PlaceLocationField
        location={form.location}
        error={form.isLocationMissing ? t('places.errors.noLocation') : undefined}
        onChange={form.setLocation}
      />
      {original && (
        <>
          <Button
            label={t('places.remove')}
            icon="trash-can-outline"
            variant="danger"
            onPress={() => setDialog('remove')}
          />
          <ConfirmDialog
            isVisible={dialog === 'remove'}
            isDestructive
            title={t('places.removeTitle', { label: original.label })}
            message={t('places.removeMessage')}
            confirmLabel={t('places.removeConfirm')}
            onConfirm={() => removePlace(original.id)}
            onCancel={() => setDialog(null)}
          />
        </>
      )}
      <ConfirmDialog
        isVisible={dialog === 'discard'}
        isDestructive
        title={t('places.discardTitle')}
        message={t('places.discardMessage')}
        confirmLabel={t('places.discardConfirm')}
        onConfirm={finishEditing}
        onCancel={() => setDialog(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
