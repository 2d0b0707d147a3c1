import type { Group } from '@sidefoot/api-contract';

export function isGroupMember({ viewerRole }: Group): boolean {
  return viewerRole === 'owner' || viewerRole === 'member';
}
