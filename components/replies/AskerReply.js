import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { CompactByline } from '../content/Byline';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Flex';

/** The compact frame and byline of a reply by the query's author. */
export function AskerReply({ reply, isHighlighted, menu, children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const frameColors = isHighlighted
    ? { borderLeftColor: colors.primary, backgroundColor: colors.primarySoft }
    : { borderLeftColor: colors.borderStrong };

  return (
    <Column style={[styles.frame, frameColors]}>
      <CompactByline
        author={reply.author}
        profession={reply.authorProfession}
        createdAt={reply.createdAt}
        editedAt={reply.editedAt}
        badge={<Badge label={t('queries.reply.byAsker')} />}
      >
        {menu}
      </CompactByline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginLeft: SPACING.lg,
    paddingLeft: 14,
    paddingRight: SPACING.lg + 1,
    paddingBottom: SPACING.sm,
    borderLeftWidth: 2,
  },
});
