import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function SignInFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column style={styles.footer}>
      <Row style={styles.centered}>
        <Icon name="shield-checkmark" size={16} color="info" />
        <Text variant="caption" color="textSecondary">
          {t('auth.signIn.audience')}
        </Text>
      </Row>
      <Row isWrapping style={[styles.centered, styles.links]}>
        <TextButton
          label={t('about.rules.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <TextButton
          label={t('about.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  centered: { justifyContent: 'center' },
  links: { columnGap: SPACING.xl, rowGap: 0 },
});
