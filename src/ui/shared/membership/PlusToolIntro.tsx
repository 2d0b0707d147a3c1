import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../components/ActionBar';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { Row } from '../components/Stack';
import { PLUS_TOOL_ICONS, type PlusTool } from './plusTools';
import { usePlusAccess } from './usePlusAccess';

/** The screen of a tool for a user without Plus. */
export function PlusToolIntro({ tool }: { tool: PlusTool }): ReactNode {
  const { t } = useTranslation();
  const { openUpsell } = usePlusAccess();
  const points: readonly string[] = t(`plusTools.tools.${tool}.points`, { returnObjects: true });
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={PLUS_TOOL_ICONS[tool]}
          title={t(`plusTools.tools.${tool}.headline`)}
          message={t(`plusTools.tools.${tool}.summary`)}
        />
        <Card>
          {points.map(point => (
            <Row key={point} gap="md">
              <Icon name="check-circle" color="primary" />
              <AppText>{point}</AppText>
            </Row>
          ))}
        </Card>
      </ScreenScrollView>
      <ActionBar hint={t('plusTools.introHint')}>
        <Button label={t('membership.limits.action')} onPress={() => openUpsell(tool)} />
      </ActionBar>
    </>
  );
}
