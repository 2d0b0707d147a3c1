import type { PermissionName } from '@domain/Permissions';
import type { IconName } from '@ui/shared/components/Icon';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePermission } from '@ui/shared/hooks/usePermission';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalRow } from './ExternalRow';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  location: 'map-marker-outline',
  camera: 'camera-outline',
  photos: 'image-outline',
  notifications: 'bell-outline',
};

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status } = usePermission(name);
  return (
    <ExternalRow
      icon={PERMISSION_ICONS[name]}
      title={t(`settings.permissions.names.${name}`)}
      subtitle={status && t(`settings.permissions.statuses.${status}`)}
      onOpen={() => permissions.openSystemSettings()}
    />
  );
}
