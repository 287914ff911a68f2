import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  deleteDraft,
  getDraft,
  registerOpenDraft,
  saveDraft,
  useHasDraft,
} from '../store/draftStore';
import { useCurrentUserId } from '../store/sessionStore';

/**
 * Returns a form whose values are saved on the phone as they change. They include the `id` of the
 * row that the form creates, so that a retry never duplicates it.
 *
 * @param {object} options
 * @param {string} options.draftKey
 * @param {object} options.initialValues The values without a draft. An edit includes its `id`.
 * @param {string[]} options.textFieldNames A draft exists while any of these has text.
 */
export function useDraftForm({ draftKey, initialValues, textFieldNames }) {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const createBlankValues = () => ({ id: randomUUID(), ...initialValues });
  const [defaultValues] = useState(() => ({
    ...createBlankValues(),
    ...getDraft(userId, draftKey),
  }));
  const form = useForm({ defaultValues });

  const handleChange = useEffectEvent(({ values }) => {
    if (textFieldNames.some((name) => values[name].trim() !== '')) {
      saveDraft(userId, draftKey, { ...values });
    } else if (getDraft(userId, draftKey)) {
      deleteDraft(userId, draftKey);
      // The server can hold a row with the old id, if the response to its creation was lost.
      form.setValue('id', createBlankValues().id);
    }
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [form],
  );

  useEffect(() => registerOpenDraft(draftKey), [draftKey]);

  // A second form with draftKey, higher in the stack, can have changed the draft.
  const loadSavedDraft = useEffectEvent(() => {
    const savedValues = getDraft(userId, draftKey);
    if (savedValues && JSON.stringify(savedValues) !== JSON.stringify(form.getValues())) {
      form.reset({ ...form.getValues(), ...savedValues });
    }
  });
  useEffect(() => navigation.addListener('focus', () => loadSavedDraft()), [navigation]);

  function discardDraft() {
    form.reset(createBlankValues());
    deleteDraft(userId, draftKey);
  }

  return { form, draftKey, discardDraft, hasDraft: useHasDraft(userId, draftKey) };
}
