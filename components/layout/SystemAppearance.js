import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useAppearance } from '../../context/AppearanceContext';

/** Matches the status bar, and the window behind screen transitions, to the theme. */
export function SystemAppearance() {
  const { colors, isDark } = useAppearance();

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
