import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { splitByRanges } from '../../utils/text';
import { findHttpsLinks } from '../../utils/urls';
import { Text } from './Text';

/** Renders `text` verbatim and selectable. Its links open in BrowserScreen. */
export function BodyText({ text, variant }) {
  const navigation = useNavigation();
  const segments = useMemo(() => splitByRanges(text, findHttpsLinks(text)), [text]);

  function renderSegment({ text: segmentText, range: link }) {
    if (!link) {
      return segmentText;
    }
    return (
      <Text
        key={link.start}
        role="link"
        variant={variant}
        color="primary"
        style={styles.link}
        onPress={() => navigation.navigate('Browser', { url: link.href })}
      >
        {segmentText}
      </Text>
    );
  }

  return (
    <Text selectable variant={variant}>
      {segments.map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
