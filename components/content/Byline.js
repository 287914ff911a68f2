import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockTick } from '../../store/clockStore';
import { formatAge } from '../../utils/dates';
import { describeRole, getAuthorName } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { NameCheckBadge } from './NameCheckBadge';

/** `author` is null for a former member, of whom a reply keeps the `profession`. */
export function Byline({ author, profession, createdAt, editedAt, children }) {
  const { t } = useTranslation();
  useClockTick();
  const details = joinDetails(
    describeRole(author ?? { profession }),
    createdAt && formatAge(createdAt),
    editedAt && t('common.edited'),
  );

  return (
    <Row gap="md">
      <Avatar user={author} />
      <Column isFlexible>
        <Row gap="xs">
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
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
