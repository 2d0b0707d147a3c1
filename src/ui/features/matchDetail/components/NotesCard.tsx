import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NotesCard({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  if (notes === '') {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={t('matchDetail.notes')} />
      <AppText selectable>{notes}</AppText>
    </Card>
  );
}
