import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CloseSheetContext, OpenSheetContext, SheetInputContext } from '../../context/SheetContext';
import { startTapGuard } from '../../store/tapGuardStore';

// A push or an app link can change a route's params and keep its key.
function getRouteSignature(route) {
  return JSON.stringify([route?.key, route?.params]);
}

function createSheetInput() {
  let values = null;
  return {
    getValues: () => values,
    setValues(newValues) {
      values = newValues;
    },
  };
}

/** Closes the sheets of other routes than `route`, but suspends those with unsaved input. */
function applyRouteChange(sheets, route) {
  const isUnaffected = (sheet) =>
    !sheet.isSuspended && getRouteSignature(sheet.route) === getRouteSignature(route);
  return sheets
    .filter((sheet) => isUnaffected(sheet) || sheet.input.getValues())
    .map((sheet) => ({ ...sheet, isSuspended: sheet.route?.key !== route?.key }));
}

/**
 * Renders sheets above `children`, until they close or the route changes. They are views rather than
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
      const route = navigation?.getCurrentRoute();
      const input = createSheetInput();
      function closeSheet() {
        startTapGuard();
        setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
      }

      Keyboard.dismiss();
      startTapGuard();
      setSheets((openSheets) => [...openSheets, { id, element, route, input, closeSheet }]);
      return closeSheet;
    },
    [navigation],
  );

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const route = navigation.getCurrentRoute();
        setSheets((openSheets) => applyRouteChange(openSheets, route));
      }),
    [navigation],
  );

  const visibleSheets = sheets.filter(({ isSuspended }) => !isSuspended);

  return (
    <OpenSheetContext value={openSheet}>
      <View collapsable={false} style={styles.content} aria-hidden={visibleSheets.length > 0}>
        {children}
      </View>
      {visibleSheets.map(({ id, element, input, closeSheet }, index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < visibleSheets.length - 1}
        >
          <CloseSheetContext value={closeSheet}>
            <SheetInputContext value={input}>{element}</SheetInputContext>
          </CloseSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
