import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../../components/ui';

const MAX_ITEM_LENGTH = 255;

interface CustomItemFormProps {
  label: string;
  onAdd: (item: string) => void;
}

export function CustomItemForm({
  label,
  onAdd,
}: CustomItemFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const item = text.trim();

  return (
    <>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => item && onAdd(item)}
        maxLength={MAX_ITEM_LENGTH}
        returnKeyType="done"
        autoFocus
      />
      <Button
        label={t('add')}
        isDisabled={item === ''}
        onPress={() => onAdd(item)}
      />
    </>
  );
}
