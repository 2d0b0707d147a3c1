export const PLUS_TOOL_ICONS = {
  savedSearches: 'bell-ring-outline',
  favorites: 'heart-outline',
  templates: 'content-copy',
  attendance: 'clipboard-check-outline',
  insights: 'chart-bar',
} as const;

export type PlusTool = keyof typeof PLUS_TOOL_ICONS;
