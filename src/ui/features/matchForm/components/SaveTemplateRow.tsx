import type { Template } from '@sidefoot/api-contract';
import { Button } from '@ui/shared/components/Button';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { PlusBadge } from '@ui/shared/membership/PlusBadge';
import { PLUS_TOOL_ICONS } from '@ui/shared/membership/plusTools';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveTemplate } from '../hooks/useSaveTemplate';
import { getTemplateValues, hasSameTemplateBody, type MatchFormValues } from '../matchFormValues';

interface SaveTemplateRowProps {
  form: UseFormReturn<MatchFormValues>;
  /** The template that the form was filled from or last saved as. */
  template: Template | undefined;
  onSaved: (template: Template) => void;
}

export function SaveTemplateRow({ form, template, onSaved }: SaveTemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const { hasPlus, openUpsell } = usePlusAccess();
  const mutation = useSaveTemplate();
  const values = useWatch({ control: form.control }) as MatchFormValues;
  // The server normalizes text, so after a save the submitted values are the ones to compare with.
  const savedValues =
    template && (template === mutation.data ? mutation.variables : getTemplateValues(template));
  const rowProps = {
    icon: PLUS_TOOL_ICONS.templates,
    title: t('templates.save'),
    subtitle: t('templates.saveHint'),
  };

  async function saveValues(): Promise<void> {
    if (await form.trigger()) {
      mutation.mutate(form.getValues(), { onSuccess: onSaved, onError: showError });
    } else {
      showToast(t(values.venue ? 'templates.fieldsInvalid' : 'templates.venueRequired'));
    }
  }

  if (!hasPlus) {
    return (
      <ListRow
        {...rowProps}
        trailing={<PlusBadge />}
        hasChevron
        onPress={() => openUpsell('templates')}
      />
    );
  }
  if (savedValues && hasSameTemplateBody(values, savedValues)) {
    return (
      <ListRow
        icon={rowProps.icon}
        title={t('templates.saved')}
        subtitle={t('templates.savedHint')}
        trailing={<Icon name="check-circle" size="large" color="primary" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={t('templates.saveButton')}
          accessibilityLabel={rowProps.title}
          isLoading={mutation.isPending}
          requiresNetwork
          onPress={saveValues}
        />
      }
    />
  );
}
