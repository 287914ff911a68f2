import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasParticipated } from '../../api/cpd';
import { useStoredPost } from '../../api/posts/postDetails';
import { useCreateCpdRecord } from '../../api/writes/cpd';
import { CpdRecordForm } from '../../components/cpd/CpdRecordForm';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getNewCpdDraftKey } from '../../store/cpdDrafts';
import { useCurrentUserId } from '../../store/sessionStore';
import { toCalendarDate } from '../../utils/calendarDates';
import { hasCopiedTitle } from '../../utils/cpd';

const TYPED_FIELD_NAMES = ['durationMinutes', 'learning', 'benefit'];

/** Sets isParticipatory when the server confirms it, unless the user has already typed. */
function useParticipationPrefill(draft, target) {
  const hasParticipated = useHasParticipated(target);
  const prefillParticipation = useEffectEvent(() => {
    if (hasParticipated && !draft.hasDraft) {
      draft.form.setValue('isParticipatory', true);
    }
  });
  useEffect(() => prefillParticipation(), [hasParticipated]);
}

function unlinkForm(form) {
  if (hasCopiedTitle(form.getValues())) {
    form.setValue('title', '');
  }
  for (const name of ['copiedTitle', 'targetId', 'targetType']) {
    form.setValue(name, null);
  }
}

/** `route.params` holds the values that a post prefills. A record without a post has none. */
export function NewCpdRecordScreen({ route }) {
  const { t } = useTranslation();
  const { targetType = null, targetId = null, ...prefilledValues } = route.params ?? {};
  const target = { targetType, targetId };
  const userId = useCurrentUserId();
  const [draftKey] = useState(() => getNewCpdDraftKey(userId, targetId));
  const isPostUnavailable = useStoredPost(target) === null;
  const postValues = { ...target, ...prefilledValues, copiedTitle: prefilledValues.title };

  const draft = useDraftForm({
    draftKey,
    initialValues: {
      title: '',
      activityDate: toCalendarDate(new Date()),
      durationMinutes: '',
      isParticipatory: false,
      learning: '',
      benefit: '',
      codeTheme: null,
      ...(!isPostUnavailable && postValues),
    },
    textFieldNames: targetId ? TYPED_FIELD_NAMES : ['title', ...TYPED_FIELD_NAMES],
  });
  const { form } = draft;
  useParticipationPrefill(draft, target);

  useEffect(() => {
    if (isPostUnavailable) {
      unlinkForm(form);
    }
  }, [form, isPostUnavailable]);

  return (
    <CpdRecordForm
      title={t('cpd.add')}
      draft={draft}
      notice={isPostUnavailable && t('cpd.form.postUnavailable')}
      onSave={useCreateCpdRecord()}
    />
  );
}
