import { useTranslation } from 'react-i18next';
import { useDeleteCpdRecord, useUpdateCpdRecord } from '../../api/writes/cpd';
import { CpdRecordForm } from '../../components/cpd/CpdRecordForm';
import { DeleteSheet } from '../../components/sheets/DeleteSheet';
import { ActionRow } from '../../components/ui/ActionRow';
import { Group } from '../../components/ui/Group';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { POST_TYPES } from '../../constants/postTypes';
import { useOpenSheet } from '../../context/SheetContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { deleteDraft } from '../../store/draftStore';
import { useCurrentUserId } from '../../store/sessionStore';

function PostLinkRow({ record: { targetType, targetId } }) {
  const { t } = useTranslation();
  const { screenName, idParam } = POST_TYPES[targetType];
  return (
    <ScreenLinkRow
      routeName={screenName}
      params={{ [idParam]: targetId }}
      icon="document-text-outline"
      label={t(`cpd.form.openPost.${targetType}`)}
    />
  );
}

export function EditCpdRecordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { record } = route.params;
  const { version, ...recordFields } = record;
  const userId = useCurrentUserId();
  const openSheet = useOpenSheet();
  const updateRecord = useUpdateCpdRecord();
  const deleteRecord = useDeleteCpdRecord(record.id);
  const draft = useDraftForm({
    draftKey: `cpdRecord:${record.id}`,
    initialValues: {
      ...recordFields,
      copiedTitle: record.isTitleCopied ? record.title : null,
      durationMinutes: String(record.durationMinutes),
      benefit: record.benefit ?? '',
      expectedVersion: version ?? null,
    },
    textFieldNames: ['title', 'learning', 'benefit'],
  });

  async function handleDelete() {
    await deleteRecord();
    deleteDraft(userId, draft.draftKey);
  }

  const deleteSheet = (
    <DeleteSheet textKey="cpd.deletion" onDelete={handleDelete} onDeleted={navigation.goBack} />
  );

  return (
    <CpdRecordForm
      title={t('cpd.form.editTitle')}
      draft={draft}
      notice={record.title === '' && t('cpd.form.titleErased')}
      onSave={updateRecord}
    >
      <Group>
        {record.targetId && record.title !== '' && <PostLinkRow record={record} />}
        <ActionRow
          icon="trash-outline"
          label={t('cpd.deletion.action')}
          isDestructive
          isWrite
          onPress={() => openSheet(deleteSheet)}
        />
      </Group>
    </CpdRecordForm>
  );
}
