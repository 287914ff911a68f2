import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

/** Opens the profile of `author`. A former or suspended member has none, and gets no link. */
export function AuthorLink({ author, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!author?.isVerified && !author?.isNameBeingChecked) {
    return <Column isFlexible>{children}</Column>;
  }
  return (
    <Touchable
      role="link"
      accessibilityHint={t('members.openHint')}
      style={styles.link}
      onPress={() => navigation.navigate('MemberProfile', { userId: author.id })}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
