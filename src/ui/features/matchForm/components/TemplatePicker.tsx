import type { Template } from '@sidefoot/api-contract';
import { ActionSheet } from '@ui/shared/components/ActionSheet';
import { Button } from '@ui/shared/components/Button';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useTemplatesQuery } from '@ui/shared/matches/useTemplatesQuery';
import { PLUS_TOOL_ICONS } from '@ui/shared/membership/plusTools';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Renders nothing for a user without templates. */
export function TemplatePicker({
  onSelect,
}: {
  onSelect: (template: Template) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatWeeklyTime } = useFormatters();
  const templates = useTemplatesQuery().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);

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
          onPress: () => onSelect(template),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
