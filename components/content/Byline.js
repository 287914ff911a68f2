import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClockTick } from '../../store/clockStore';
import { formatAge } from '../../utils/dates';
import { describeRole, getAuthorName } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AuthorLink } from './AuthorLink';
import { NameCheckBadge } from './NameCheckBadge';

function AuthorName({ author }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="xs" style={styles.name}>
        <Text variant="label">{getAuthorName(author)}</Text>
        {author?.isVerified && (
          <View accessible role="img" aria-label={t('enums.UserStatus.verified')}>
            <Icon name="shield-checkmark" size={14} color="info" />
          </View>
        )}
      </Row>
      {author?.isNameBeingChecked && (
        <Row>
          <NameCheckBadge />
        </Row>
      )}
    </>
  );
}

function BylineDetails({ roleText, createdAt, editedAt }) {
  const { t } = useTranslation();
  useClockTick();
  const details = joinDetails(
    roleText,
    createdAt && formatAge(createdAt),
    editedAt && t('common.edited'),
  );

  if (details === '') {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {details}
    </Text>
  );
}

/** `author` is null for a former member, of whom a reply keeps the `profession`. */
export function Byline({ author, profession, children, ...timestamps }) {
  return (
    <Row gap="md">
      <AuthorLink author={author}>
        <Row gap="md">
          <Decoration>
            <Avatar user={author} />
          </Decoration>
          <Column isFlexible>
            <AuthorName author={author} />
            <BylineDetails roleText={describeRole(author ?? { profession })} {...timestamps} />
          </Column>
        </Row>
      </AuthorLink>
      {children}
    </Row>
  );
}

/** A Byline on one wrapping line, with a `badge` and without the avatar or the specialty. */
export function CompactByline({ author, profession, badge, children, ...timestamps }) {
  return (
    <Row gap="xs">
      <AuthorLink author={author}>
        <Row isWrapping style={styles.compactLine}>
          <AuthorName author={author} />
          {badge}
          <BylineDetails roleText={describeRole({ profession })} {...timestamps} />
        </Row>
      </AuthorLink>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
  compactLine: { columnGap: 6, rowGap: 0 },
});
