import { liftSuspension, resolveReports } from '@data/endpoints/reports';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { ReportedItemDetail } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button, type ButtonProps } from '@ui/shared/components/Button';
import { Row } from '@ui/shared/components/Stack';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listDecisions, RESOLUTIONS, type Decision } from '../decisions';
import { useConfirmDecision } from '../hooks/useConfirmDecision';

const BUTTON_VARIANTS: Record<Decision, ButtonProps['variant']> = {
  dismiss: 'secondary',
  restore: 'secondary',
  lift: 'secondary',
  suspend: 'danger',
  hide: 'primary',
  keepHidden: 'primary',
};

export function DecisionBar({ item }: { item: ReportedItemDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDecision = useConfirmDecision();
  const mutation = useApiMutation(queryKeys.allReports, async (api, decision: Decision) => {
    if (decision === 'lift') {
      return liftSuspension(api, item.author.userId);
    }
    await resolveReports(api, item.id, RESOLUTIONS[decision]);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const decisions = listDecisions(item);
  if (decisions.length === 0) {
    return null;
  }

  return (
    <ActionBar>
      <Row wraps>
        {decisions.map(decision => (
          <View key={decision} style={styles.button}>
            <Button
              variant={BUTTON_VARIANTS[decision]}
              label={t(`reports.decisions.${decision}.label`)}
              isLoading={mutation.isPending && mutation.variables === decision}
              isDisabled={mutation.isPending && mutation.variables !== decision}
              requiresNetwork
              onPress={() =>
                confirmDecision(decision, item.author, () => mutation.mutate(decision))
              }
            />
          </View>
        ))}
      </Row>
    </ActionBar>
  );
}

// Two buttons share a line, and a third fills the next.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
