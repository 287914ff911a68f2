import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/writes/account';
import { NameField, SpecialtyField } from '../../components/account/AccountFields';
import { CareSettingField } from '../../components/form/CareSettingField';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Notice } from '../../components/ui/Notice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../store/sessionStore';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, specialty, careSetting } = useCurrentUser();
  const [initialProfile] = useState({ name, specialty, careSetting });
  const form = useForm({ defaultValues: initialProfile });
  const submission = useFormSubmission(form, useUpdateProfile(initialProfile), {
    successMessage: (user) =>
      user.isNameBeingChecked ? t('profile.nameCheck.saved') : t('common.changesSaved'),
    onSuccess: navigation.goBack,
  });

  return (
    <SaveFormScreen
      title={t('profile.edit')}
      submission={submission}
      submitLabel={t('common.saveChanges')}
    >
      <NameField hint={t('profile.nameCheck.hint')} nextFieldName="specialty" />
      <SpecialtyField />
      <CareSettingField />
      <Notice tone="info" icon="shield-checkmark" message={t('profile.editHint')} />
    </SaveFormScreen>
  );
}
