import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../../libs/theme';
import { Footer } from '../layout/Footer';
import {
  ErrorViewsContext,
  useScrollToFirstError,
} from './useScrollToFirstError';

interface FormScrollViewProps {
  children: ReactNode;
  /** The content of the pinned Footer, usually the submit button. */
  footer?: ReactNode;
  /** react-hook-form's `formState.submitCount`. Each change scrolls to the first FieldError. */
  submitCount?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScrollView({
  children,
  footer,
  submitCount = 0,
  contentStyle,
}: FormScrollViewProps): ReactElement {
  const { scrollViewRef, contentRef, errorViews } =
    useScrollToFirstError(submitCount);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, contentStyle]}
        >
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
