import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Card } from './Card';
import { Column, Row } from './Flex';

function SkeletonLine({ width, height }) {
  const { colors } = useAppearance();
  return (
    <View
      style={{ width, height, borderRadius: RADIUS.badge, backgroundColor: colors.surfaceMuted }}
    />
  );
}

export function Skeleton({ cardCount }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="md">
          <Row isSpread>
            <SkeletonLine width="34%" height={14} />
            <SkeletonLine width={46} height={20} />
          </Row>
          <SkeletonLine width="100%" height={18} />
          <SkeletonLine width="60%" height={18} />
          <SkeletonLine width="34%" height={12} />
        </Card>
      ))}
    </Column>
  );
}
