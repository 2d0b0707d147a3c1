import { SKILL_LEVELS, type SkillLevel } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultipleChoiceGroup } from '../forms/MultipleChoiceGroup';

interface LevelChoicesProps {
  /** Empty for every level. */
  levels: SkillLevel[];
  onChange: (levels: SkillLevel[]) => void;
}

export function LevelChoices({ levels, onChange }: LevelChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MultipleChoiceGroup
      anyLabel={t('discover.filters.anyLevel')}
      choices={SKILL_LEVELS.map(value => ({ value, label: t(`common.levels.${value}`) }))}
      minChipWidth="30%"
      values={levels}
      onChange={onChange}
    />
  );
}
