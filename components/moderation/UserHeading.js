import { useTranslation } from 'react-i18next';
import { describeRole } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

/** `children` appear at the end of the row. */
export function UserHeading({ user, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Decoration>
        <Avatar user={user} size={42} />
      </Decoration>
      <Column isFlexible>
        <Text variant="heading">{user.name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(describeRole(user), t(`enums.CareSetting.${user.careSetting}`))}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
