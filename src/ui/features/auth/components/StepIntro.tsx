import { AppText } from '@ui/shared/components/AppText';
import { Column } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';

export function StepIntro({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </Column>
  );
}
