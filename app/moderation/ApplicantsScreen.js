import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { useApplicantList } from '../../api/moderation';
import { NoFilterMatches } from '../../components/lists/NoFilterMatches';
import { ApplicantCard } from '../../components/moderation/ApplicantCard';
import { QueueScreen } from '../../components/moderation/QueueScreen';
import { ChipBar, ToggleChip } from '../../components/ui/Chip';
import { buildOptions } from '../../utils/labels';

function renderApplicant({ item }) {
  return <ApplicantCard key={item.id} applicant={item} />;
}

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const [regulator, setRegulator] = useState(undefined);
  const result = useApplicantList(regulator);
  const options = [
    { value: undefined, label: t('moderation.applicants.allRegulators') },
    ...buildOptions(ENUMS.Regulator, 'Regulator'),
  ];
  const filteredEmptyState = (
    <NoFilterMatches
      title={t('moderation.applicants.noMatches')}
      onClear={() => setRegulator(undefined)}
    />
  );

  return (
    <QueueScreen
      textKey="moderation.applicants"
      result={result}
      renderItem={renderApplicant}
      filterKey={regulator}
      emptyState={regulator && filteredEmptyState}
    >
      <ChipBar>
        {options.map(({ value, label }) => (
          <ToggleChip
            key={label}
            label={label}
            isSelected={value === regulator}
            onPress={() => setRegulator(value)}
          />
        ))}
      </ChipBar>
    </QueueScreen>
  );
}
