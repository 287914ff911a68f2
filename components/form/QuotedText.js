import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Returns the text of a query, reply, hub item or CPD record, or of a draft of one. */
export function joinPostText({ title, body, summary, url, learning, benefit }) {
  return [title, body, summary, url, learning, benefit].filter(Boolean).join('\n\n');
}

/** Quotes `post` in a sheet. Its links are plain text, because navigation would close the sheet. */
export function QuotedText({ post }) {
  const { title, ...otherFields } = post;
  return (
    <Card background="background">
      {Boolean(title) && (
        <Text variant="cardTitle" selectable>
          {title}
        </Text>
      )}
      <Text selectable>{joinPostText(otherFields)}</Text>
    </Card>
  );
}
