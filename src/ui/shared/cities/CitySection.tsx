import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { CardGroup } from '../components/Card';
import { Column, Row } from '../components/Stack';

/** A titled card of CityRows. */
export function CitySection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <AppText role="heading" variant="label" color="textSecondary" isFlexible>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('cities.countHeading')}
        </AppText>
      </Row>
      <CardGroup>{children}</CardGroup>
    </Column>
  );
}
