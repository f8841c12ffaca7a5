import {useColorScheme} from 'react-native';
import {THEMES} from '../../styles/theme';
import type {Theme} from '../../styles/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Builds a style sheet once per theme and returns the hook that selects it. */
export function createThemedStyles<Styles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(THEMES.light);
  const darkStyles = buildStyles(THEMES.dark);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
