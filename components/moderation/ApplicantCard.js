import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDecideApplication } from '../../api/writes/moderation';
import { useOpenSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { copyText } from '../../services/clipboard';
import { formatLongAge } from '../../utils/dates';
import { getRegulatorName } from '../../utils/labels';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { ReasonSheet } from './ReasonSheet';
import { UserHeading } from './UserHeading';

/** Opens the regulator's register, with the number ready to paste into its search. */
function RegisterButton({ applicant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registerUrl, registrationNumber } = applicant;

  function handlePress() {
    copyText(registrationNumber, t('moderation.applicants.numberCopied'));
    if (registerUrl) {
      navigation.navigate('Browser', { url: registerUrl });
    }
  }

  return (
    <TextButton
      label={
        registerUrl
          ? t('moderation.applicants.checkRegister', { regulator: getRegulatorName(applicant) })
          : t('moderation.applicants.copyNumber')
      }
      icon={registerUrl ? 'open-outline' : 'copy-outline'}
      alignSelf="flex-start"
      onPress={handlePress}
    />
  );
}

function DecisionButtons({ applicant }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { name } = applicant;
  const approveApplicant = useDecideApplication(applicant, 'approve');
  const rejectApplicant = useDecideApplication(applicant, 'reject');
  const approval = useAction(approveApplicant, {
    successMessage: t('moderation.applicants.approved', { name }),
  });

  return (
    <ButtonRow>
      <Button
        label={t('moderation.reject.action')}
        variant="secondary"
        isCompact
        isWrite
        onPress={() =>
          openSheet(
            <ReasonSheet textKey="moderation.reject" name={name} onSubmit={rejectApplicant} />,
          )
        }
      />
      <Button
        label={t('moderation.applicants.approve')}
        isCompact
        isWrite
        isBusy={approval.isPending}
        onPress={approval.runAction}
      />
    </ButtonRow>
  );
}

export function ApplicantCard({ applicant }) {
  const { t } = useTranslation();
  const { emailConfirmed } = applicant;

  return (
    <Card role="group" aria-label={applicant.name}>
      <UserHeading user={applicant} />
      <DetailRow
        isCompact
        label={t('moderation.applicants.number', { regulator: getRegulatorName(applicant) })}
        value={applicant.registrationNumber}
      />
      <DetailRow isCompact label={t('auth.fields.email')} value={applicant.email} />
      <DetailRow
        isCompact
        label={t('moderation.emailConfirmed')}
        value={emailConfirmed ? t('common.yes') : t('common.no')}
      />
      <DetailRow
        isCompact
        label={t('moderation.applicants.applied')}
        value={formatLongAge(applicant.appliedAt)}
      />
      {applicant.warnings.map((warning) => (
        <Notice
          key={warning}
          tone="warning"
          icon="warning"
          message={t(`enums.ApplicantWarning.${warning}`)}
        />
      ))}
      <Column>
        <RegisterButton applicant={applicant} />
        <DecisionButtons applicant={applicant} />
      </Column>
    </Card>
  );
}
