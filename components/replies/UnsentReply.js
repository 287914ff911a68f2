import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCopyText } from '../../hooks/useCopyText';
import { BottomBar } from '../layout/BottomBar';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const MAX_TEXT_HEIGHT = 96;

/** Shows the `draft` of a reply whose query is resolved or unavailable. */
export function UnsentReply({ draft, reason }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const openSheet = useOpenSheet();
  const body = draft.form.getValues('body');
  useAnnouncement(reason);

  return (
    <BottomBar>
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t('queries.reply.notSent')}
        message={reason}
        maxFontScale={MAX_BAR_FONT_SCALE}
      />
      <ScrollView style={styles.text}>
        <Text selectable>{body}</Text>
      </ScrollView>
      <ButtonRow>
        <Button
          label={t('forms.discard.confirm')}
          variant="secondary"
          isCompact
          onPress={() => openSheet(<DiscardSheet onDiscard={draft.discardDraft} />)}
        />
        <Button
          label={t('queries.reply.copy')}
          isCompact
          onPress={() => copyText(body, t('queries.reply.copied'))}
        />
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ text: { maxHeight: MAX_TEXT_HEIGHT } });
