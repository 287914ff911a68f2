import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/writes/account';
import { NameField, SpecialtyField } from '../../components/account/AccountFields';
import { CareSettingField } from '../../components/form/CareSettingField';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Notice } from '../../components/ui/Notice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useCurrentUser } from '../../store/sessionStore';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { name, specialty, careSetting } = useCurrentUser();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({ defaultValues: { name, specialty, careSetting } });
  const submission = useFormSubmission(form, async (changes) => {
    await updateProfile(changes);
    closeScreen(t('common.changesSaved'));
  });

  return (
    <SaveFormScreen
      title={t('profile.edit')}
      form={form}
      submission={submission}
      submitLabel={t('common.saveChanges')}
    >
      <NameField nextFieldName="specialty" />
      <SpecialtyField />
      <CareSettingField />
      <Notice tone="info" icon="shield-checkmark" message={t('profile.editHint')} />
    </SaveFormScreen>
  );
}
