import { formatCityName } from '@domain/cities';
import type { City, Position, SkillLevel } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { LevelBadge } from './LevelBadge';
import { Column, Row } from './Stack';

interface PlayerCardProps {
  player: {
    id: string;
    displayName: string;
    photoUrl: string | null;
    position: Position;
    skillLevel: SkillLevel;
    city: City;
  };
}

/** A profile as other players see it. */
export function PlayerCard({ player }: PlayerCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar player={{ ...player, userId: player.id }} size="large" />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{player.displayName}</AppText>
          <Row gap="xs">
            <Icon name="map-marker-outline" size="small" color="textSecondary" />
            <AppText color="textSecondary">{formatCityName(player.city)}</AppText>
          </Row>
          <Row gap="xs" wraps>
            <Badge
              leading={<Icon name="tshirt-crew" size="small" color="primary" />}
              label={t(`common.positions.${player.position}`)}
            />
            <LevelBadge level={player.skillLevel} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
