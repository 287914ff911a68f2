import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '../constants/theme';
import { usePreferenceStore } from '../store/preferenceStore';

const LIGHT_THEME = { isDark: false, colors: COLORS.light };
const DARK_THEME = { isDark: true, colors: COLORS.dark };

const AppearanceContext = createContext(LIGHT_THEME);

export function AppearanceProvider({ children }) {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <AppearanceContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </AppearanceContext>
  );
}

export function useAppearance() {
  return use(AppearanceContext);
}
