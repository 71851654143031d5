import { createContext, useContext, useMemo } from 'react';
import type { ReactElement } from 'react';
import { I18nManager, Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import { useLocale } from '../../../libs/i18n';
import { getTextStyle, useTheme } from '../../../libs/theme';
import type { ColorName, FontWeight, TextVariant } from '../../../libs/theme';

const MAX_FONT_SCALE = 2;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

type Alignment = 'start' | 'center' | 'end';

interface InheritedProps {
  variant: TextVariant;
  color: ColorName;
  weight?: FontWeight;
}

export interface TextProps extends NativeTextProps, Partial<InheritedProps> {
  align?: Alignment;
  /** Uses equal-width digits, for prices and countdowns. */
  isTabular?: boolean;
  /** Keeps codes, phone numbers and email addresses in order in an RTL layout. */
  isLtr?: boolean;
}

const ParentTextContext = createContext<InheritedProps>({
  variant: 'body',
  color: 'text',
});

function getTextAlign(
  align: Alignment,
  isRtl: boolean,
): TextStyle['textAlign'] {
  if (align === 'end') {
    // Native text swaps `left` and `right` by itself while I18nManager is RTL.
    return isRtl && !I18nManager.isRTL ? 'left' : 'right';
  }
  return align === 'center' ? 'center' : undefined;
}

/** Text in the current language's font. A nested Text inherits variant, color and weight. */
export function Text(props: TextProps): ReactElement {
  const parent = useContext(ParentTextContext);
  const {
    variant = parent.variant,
    color = parent.color,
    weight = parent.weight,
    align = 'start',
    isTabular = false,
    isLtr = false,
    style,
    children,
    ...nativeProps
  } = props;
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const inheritedProps = useMemo(
    () => ({ variant, color, weight }),
    [variant, color, weight],
  );
  const needsIsolation = isLtr && isRtl;

  return (
    <ParentTextContext value={inheritedProps}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          getTextStyle(isRtl ? 'arabic' : 'latin', variant, weight),
          isRtl ? styles.rtl : styles.ltr,
          { color: colors[color], textAlign: getTextAlign(align, isRtl) },
          isTabular && styles.tabular,
          style,
        ]}
        {...nativeProps}
      >
        {needsIsolation && LEFT_TO_RIGHT_ISOLATE}
        {children}
        {needsIsolation && POP_DIRECTIONAL_ISOLATE}
      </NativeText>
    </ParentTextContext>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  tabular: { fontVariant: ['tabular-nums'] },
});
