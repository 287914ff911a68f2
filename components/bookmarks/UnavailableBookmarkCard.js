import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { formatDate } from '../../utils/dates';
import { joinLabel } from '../../utils/text';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function UnavailableBookmarkCard({ bookmark, onRemove, ...props }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const title = t('content.unavailable.title');
  const savedText = t('bookmarks.saved', { date: formatDate(bookmark.createdAt) });

  const removalSheet = (
    <ConfirmSheet
      icon="eye-off"
      tone="neutral"
      title={title}
      message={t('content.unavailable.message')}
      confirmLabel={t('bookmarks.remove')}
      cancelLabel={t('bookmarks.keep')}
      onConfirm={onRemove}
    />
  );

  return (
    <Card
      background="surfaceMuted"
      aria-label={joinLabel(title, savedText)}
      onPress={() => openSheet(removalSheet)}
      {...props}
    >
      <Row gap="md">
        <Icon name="eye-off-outline" color="textSecondary" />
        <Column isFlexible>
          <Text variant="label" color="textSecondary">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {savedText}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
