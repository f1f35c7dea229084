import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ConfirmDialog, IconButton, Screen, Section } from '../../components/common';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { CustomItemForm } from '../../components/tips/CustomItemForm';
import { GoBagCard } from '../../components/tips/GoBagCard';
import { ESSENTIAL_ITEM_IDS, type ChecklistItem } from '../../domain/goBag';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  customItemRemoved,
  customItemToggled,
  essentialItemToggled,
  selectGoBag,
} from '../../store/slices/goBagSlice';
import { spacing } from '../../theme';

export function GoBagScreen(): ReactNode {
  const { t } = useTranslation('tips');
  const dispatch = useAppDispatch();
  const { packedEssentialIds, customItems } = useAppSelector(selectGoBag);
  const [itemToRemove, setItemToRemove] = useState<ChecklistItem | null>(null);

  function removeItem(item: ChecklistItem): void {
    dispatch(customItemRemoved(item.id));
    setItemToRemove(null);
  }

  return (
    <Screen title={t('goBag.title')}>
      <GoBagCard />
      <Section title={t('goBag.essentials')}>
        <Card isList>
          {ESSENTIAL_ITEM_IDS.map((itemId, index) => (
            <CheckboxRow
              key={itemId}
              label={t(`goBag.items.${itemId}.label`)}
              hint={t(`goBag.items.${itemId}.hint`)}
              isChecked={packedEssentialIds.includes(itemId)}
              hasDivider={index < ESSENTIAL_ITEM_IDS.length - 1}
              onToggle={() => dispatch(essentialItemToggled(itemId))}
            />
          ))}
        </Card>
      </Section>
      {customItems.length > 0 && (
        <Section title={t('goBag.ownItems')}>
          <Card isList>
            {customItems.map((item, index) => (
              <CheckboxRow
                key={item.id}
                label={item.label}
                isChecked={item.done}
                hasDivider={index < customItems.length - 1}
                onToggle={() => dispatch(customItemToggled(item.id))}
                trailing={
                  <IconButton
                    icon="trash-can-outline"
                    label={t('goBag.remove', { label: item.label })}
                    color="textSecondary"
                    onPress={() => setItemToRemove(item)}
                    style={styles.remove}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <CustomItemForm />
      {itemToRemove && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('goBag.removeTitle', { label: itemToRemove.label })}
          message={t('goBag.removeMessage')}
          confirmLabel={t('goBag.removeConfirm')}
          onConfirm={() => removeItem(itemToRemove)}
          onCancel={() => setItemToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
});
