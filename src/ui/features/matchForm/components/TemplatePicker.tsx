import type { Template } from '@sidefoot/api-contract';
import { ActionSheet } from '@ui/shared/components/ActionSheet';
import { Button } from '@ui/shared/components/Button';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useTemplatesQuery } from '@ui/shared/matches/useTemplatesQuery';
import { PLUS_TOOL_ICONS } from '@ui/shared/membership/plusTools';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface TemplatePickerProps {
  hasUnsavedInput: boolean;
  onSelect: (template: Template) => void;
}

/** Renders nothing for a user without templates. */
export function TemplatePicker({ hasUnsavedInput, onSelect }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { formatWeeklyTime } = useFormatters();
  const templates = useTemplatesQuery().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function selectTemplate(template: Template): void {
    if (!hasUnsavedInput) {
      onSelect(template);
      return;
    }
    askConfirmation({
      title: t('templates.replaceTitle'),
      message: t('templates.replaceMessage'),
      confirmLabel: t('templates.replace'),
      onConfirm: () => onSelect(template),
    });
  }

  if (templates.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={PLUS_TOOL_ICONS.templates}
        label={t('templates.choose')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('templates.choose')}
        actions={templates.map(template => ({
          title: template.title,
          subtitle: `${formatWeeklyTime(template.weekday, template.localTime)} · ${template.venue.name}`,
          onPress: () => selectTemplate(template),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
