import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CUSTOM_ITEM_COUNT, MAX_ITEM_LABEL_LENGTH } from '../../domain/goBag';
import { createLabelSchema, type LabelError } from '../../domain/labelSchema';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { customItemAdded, selectGoBag } from '../../store/slices/goBagSlice';
import { Button, Notice, TextField } from '../common';

export function CustomItemForm(): ReactNode {
  const { t } = useTranslation('tips');
  const dispatch = useAppDispatch();
  const { customItems } = useAppSelector(selectGoBag);
  const [label, setLabel] = useState('');
  const [error, setError] = useState<LabelError>();

  function addItem(): void {
    const existingLabels = customItems.map(item => item.label);
    const result = createLabelSchema(MAX_ITEM_LABEL_LENGTH, existingLabels).safeParse(label);
    if (result.success) {
      dispatch(customItemAdded(result.data));
      setLabel('');
    } else {
      setError(result.error.issues[0]?.message as LabelError);
    }
  }

  function changeLabel(text: string): void {
    setLabel(text);
    setError(undefined);
  }

  if (customItems.length >= MAX_CUSTOM_ITEM_COUNT) {
    return <Notice message={t('goBag.errors.limit')} />;
  }
  return (
    <>
      <TextField
        label={t('goBag.newItem')}
        hint={t('goBag.ownItemsHint')}
        error={error && t(`goBag.errors.${error}`)}
        value={label}
        onChangeText={changeLabel}
        onSubmitEditing={addItem}
        returnKeyType="done"
        submitBehavior="submit"
      />
      <Button label={t('goBag.add')} icon="plus" variant="secondary" onPress={addItem} />
    </>
  );
}
