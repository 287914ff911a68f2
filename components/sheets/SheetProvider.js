import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CloseSheetContext, OpenSheetContext } from '../../context/SheetContext';

/**
 * Draws sheets above `children`. They are views rather than native modals, so that one can open
 * another or the share sheet, and so that the app lock covers them.
 */
export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const nextSheetId = useRef(0);

  const openSheet = useCallback((element) => {
    const id = nextSheetId.current++;
    const closeSheet = () =>
      setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
    Keyboard.dismiss();
    setSheets((openSheets) => [...openSheets, { id, element, closeSheet }]);
  }, []);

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
