import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../components/ui';
import { useLocale } from '../../libs/i18n';
import { getTextStyle } from '../../libs/theme';
import {
  hasArabicLetters,
  isolateDigitGroups,
  isRtlText,
} from './textDirection';

interface UserTextProps extends Pick<TextProps, 'variant' | 'color' | 'style'> {
  text: string;
}

/** Text that a user wrote, in its own direction and font whatever the app's language. */
export function UserText({
  text,
  variant = 'body',
  color,
  style,
}: UserTextProps): ReactElement {
  const isLayoutRtl = useLocale().isRtl;
  const isRtl = isRtlText(text);
  const hasArabic = hasArabicLetters(text);

  return (
    <Text
      selectable
      color={color}
      align={isRtl === isLayoutRtl ? 'start' : 'end'}
      style={[
        getTextStyle(hasArabic ? 'arabic' : 'latin', variant),
        isRtl ? styles.rtl : styles.ltr,
        style,
      ]}
    >
      {hasArabic ? isolateDigitGroups(text) : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
