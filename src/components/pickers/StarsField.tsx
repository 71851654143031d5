import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../libs/theme';
import { FieldError, Icon, Text, Touchable } from '../ui';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarsFieldProps {
  label: string;
  value: number | null | undefined;
  onChange: (starCount: number) => void;
  error?: string;
}

export function StarsField({
  label,
  value,
  onChange,
  error,
}: StarsFieldProps): ReactElement {
  const { t } = useTranslation('trip');

  return (
    <View>
      <View style={styles.row}>
        <View>
          <Text weight="semibold">{label}</Text>
          {value ? (
            <Text variant="footnote" color="textMuted">
              {t('stars', { count: value })}
            </Text>
          ) : null}
        </View>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {STAR_COUNTS.map(starCount => {
            const isFilled = starCount <= (value ?? 0);
            return (
              <Touchable
                key={starCount}
                role="radio"
                aria-label={t('stars', { count: starCount })}
                aria-checked={starCount === value}
                onPress={() => onChange(starCount)}
                style={styles.star}
              >
                <Icon
                  name={isFilled ? 'star' : 'star-outline'}
                  size={30}
                  color={isFilled ? 'accent' : 'textMuted'}
                />
              </Touchable>
            );
          })}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  stars: { flexDirection: 'row' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
