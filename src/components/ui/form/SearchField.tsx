import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Shown as the placeholder and announced as the field's name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: TextInputProps['ref'];
}

export function SearchField({
  label,
  value,
  onChangeText,
  ref,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('components');

  return (
    <View style={styles.box}>
      <Icon name="magnify" size={22} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        ref={ref}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
}));
