import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { SheetProvider } from '../../components/sheets/SheetProvider';
import { useAppearance } from '../../context/AppearanceContext';
import { useSessionRevocation } from '../../hooks/useSessionRevocation';
import { useCurrentUserId, useIsVerified } from '../../store/sessionStore';
import { AppLock } from '../account/AppLock';
import { ApplicantNavigator } from './ApplicantNavigator';
import { CacheProvider } from './CacheProvider';
import { MemberNavigator } from './MemberNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function useNavigationTheme() {
  const { colors, isDark } = useAppearance();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function SessionNavigator({ isSignedIn, isVerified }) {
  useSessionRevocation();
  if (!isSignedIn) {
    return <SignedOutNavigator />;
  }
  return isVerified ? <MemberNavigator /> : <ApplicantNavigator />;
}

/** The key discards every screen, sheet and cached response when the user or their access changes. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const userId = useCurrentUserId();
  const isVerified = useIsVerified();

  return (
    <CacheProvider key={`${userId}:${isVerified}`} memberId={isVerified ? userId : undefined}>
      <AppLock>
        <NavigationContainer theme={theme}>
          <SheetProvider>
            <SessionNavigator isSignedIn={Boolean(userId)} isVerified={isVerified} />
          </SheetProvider>
        </NavigationContainer>
      </AppLock>
    </CacheProvider>
  );
}
