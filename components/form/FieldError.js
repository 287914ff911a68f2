import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The first line of `message` is the error. Any further lines explain it. */
export function FieldError({ message }) {
  const [summary, ...details] = message.split('\n');
  useAnnouncement(message);

  return (
    <Row isTopAligned>
      <Icon name="alert-circle" size={18} color="danger" />
      <Column isFlexible>
        <Text variant="label" color="danger">
          {summary}
        </Text>
        {details.length > 0 && (
          <Text variant="bodySmall" color="danger">
            {details.join('\n')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
