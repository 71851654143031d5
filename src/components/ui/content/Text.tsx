import { createContext, useContext, useMemo } from 'react';
import type { ReactElement } from 'react';
import { I18nManager, Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import { useLocale } from '../../../libs/i18n';
import { getTextStyle, MAX_FONT_SCALE, useTheme } from '../../../libs/theme';
import type { ColorName, FontWeight, TextVariant } from '../../../libs/theme';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

type Alignment = 'start' | 'center' | 'end';

interface InheritedProps {
  variant: TextVariant;
  color: ColorName;
  align: Alignment;
  weight?: FontWeight;
}

export interface TextProps extends NativeTextProps, Partial<InheritedProps> {
  /** Uses equal-width digits, for prices and countdowns. */
  isTabular?: boolean;
  /** Keeps codes, phone numbers and email addresses in order in an RTL layout. */
  isLtr?: boolean;
}

const ParentTextContext = createContext<InheritedProps>({
  variant: 'body',
  color: 'text',
  align: 'start',
});

/** Never `auto`, which on iOS does not depend on the layout direction. */
function getTextAlign(
  align: Alignment,
  isRtl: boolean,
): TextStyle['textAlign'] {
  if (align === 'center') {
    return 'center';
  }
  // Native text swaps `left` and `right` by itself while I18nManager is RTL.
  if (isRtl && !I18nManager.isRTL) {
    return align === 'start' ? 'right' : 'left';
  }
  return align === 'start' ? 'left' : 'right';
}

/** Text in the current language's font. A nested Text inherits the `InheritedProps`. */
export function Text(props: TextProps): ReactElement {
  const parent = useContext(ParentTextContext);
  const {
    variant = parent.variant,
    color = parent.color,
    weight = parent.weight,
    align = parent.align,
    isTabular = false,
    isLtr = false,
    style,
    children,
    ...nativeProps
  } = props;
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const inheritedProps = useMemo(
    () => ({ variant, color, align, weight }),
    [variant, color, align, weight],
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
