import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, useTheme } from './ThemeProvider';
import type { Theme } from './ThemeProvider';

/**
 * Builds one style sheet per appearance and returns a hook that selects the current one.
 *
 * @example
 * const useStyles = createStyles(({ colors }) => ({ row: { backgroundColor: colors.card } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
