import { SKILL_LEVELS, type SkillLevel } from '@sidefoot/api-contract/constants';
import { Chip } from '@ui/shared/components/Chip';
import { Row } from '@ui/shared/components/Stack';
import { sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface LevelChoicesProps {
  /** Empty for every level. */
  levels: SkillLevel[];
  onChange: (levels: SkillLevel[]) => void;
}

export function LevelChoices({ levels, onChange }: LevelChoicesProps): ReactNode {
  const { t } = useTranslation();

  function toggleLevel(level: SkillLevel): void {
    onChange(
      levels.includes(level) ? levels.filter(other => other !== level) : [...levels, level].sort(),
    );
  }

  return (
    <Row wraps>
      <Chip
        role="checkbox"
        label={t('discover.filters.anyLevel')}
        isSelected={levels.length === 0}
        style={styles.choice}
        onPress={() => onChange([])}
      />
      {SKILL_LEVELS.map(level => (
        <Chip
          key={level}
          role="checkbox"
          label={t(`common.levels.${level}`)}
          isSelected={levels.includes(level)}
          style={styles.choice}
          onPress={() => toggleLevel(level)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '30%', minHeight: sizes.input },
});
