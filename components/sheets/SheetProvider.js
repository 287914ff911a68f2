import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CloseSheetContext, OpenSheetContext } from '../../context/SheetContext';
import { startTapGuard } from '../../store/tapGuardStore';

// A push or an app link can change a route's params and keep its key.
function getRouteSignature(navigation) {
  const route = navigation?.getCurrentRoute();
  return JSON.stringify([route?.key, route?.params]);
}

/**
 * Draws sheets above `children`, until they close or the route changes. They are views rather than
 * native modals, so that one can open another or the share sheet, and the app lock covers them.
 */
export function SheetProvider({ children }) {
  // Undefined for the app lock, which is outside the NavigationContainer.
  const navigation = use(NavigationContainerRefContext);
  const [sheets, setSheets] = useState([]);
  const nextSheetId = useRef(0);

  const openSheet = useCallback(
    (element) => {
      const id = nextSheetId.current++;
      const routeSignature = getRouteSignature(navigation);

      function closeSheet() {
        startTapGuard();
        setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
      }

      Keyboard.dismiss();
      startTapGuard();
      setSheets((openSheets) => [...openSheets, { id, element, routeSignature, closeSheet }]);
      return closeSheet;
    },
    [navigation],
  );

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const routeSignature = getRouteSignature(navigation);
        setSheets((openSheets) =>
          openSheets.filter((sheet) => sheet.routeSignature === routeSignature),
        );
      }),
    [navigation],
  );

  return (
    <OpenSheetContext value={openSheet}>
      <View collapsable={false} style={styles.content} aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map(({ id, element, closeSheet }, index) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={index < sheets.length - 1}>
          <CloseSheetContext value={closeSheet}>{element}</CloseSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
