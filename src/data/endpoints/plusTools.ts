import type {
  AttendanceChange,
  AttendanceList,
  FavoriteVenueList,
  Insights,
  SavedSearch,
  SavedSearchBody,
  SavedSearchList,
  Template,
  TemplateBody,
  TemplateList,
} from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchSavedSearches(api: ApiClient): Promise<SavedSearchList> {
  return api.request('GET', '/saved-searches');
}

export function saveSearch(api: ApiClient, body: SavedSearchBody): Promise<SavedSearch> {
  return api.request('POST', '/saved-searches', { body });
}

export function setSearchAlert(
  api: ApiClient,
  searchId: string,
  alertOn: boolean,
): Promise<SavedSearch> {
  return api.request('PATCH', `/saved-searches/${searchId}`, { body: { alertOn } });
}

export function deleteSavedSearch(api: ApiClient, searchId: string): Promise<void> {
  return api.request('DELETE', `/saved-searches/${searchId}`);
}

export function fetchFavorites(api: ApiClient): Promise<FavoriteVenueList> {
  return api.request('GET', '/favorite-venues');
}

export function setFavorite(api: ApiClient, venueId: string, isFavorite: boolean): Promise<void> {
  return api.request(isFavorite ? 'PUT' : 'DELETE', `/favorite-venues/${venueId}`);
}

export function fetchTemplates(api: ApiClient): Promise<TemplateList> {
  return api.request('GET', '/templates');
}

export function saveTemplate(api: ApiClient, body: TemplateBody): Promise<Template> {
  return api.request('POST', '/templates', { body });
}

export function deleteTemplate(api: ApiClient, templateId: string): Promise<void> {
  return api.request('DELETE', `/templates/${templateId}`);
}

export function fetchAttendance(api: ApiClient, matchId: string): Promise<AttendanceList> {
  return api.request('GET', `/matches/${matchId}/attendance`);
}

export function markAttendance(
  api: ApiClient,
  matchId: string,
  changes: AttendanceChange[],
): Promise<AttendanceList> {
  return api.request('PATCH', `/matches/${matchId}/attendance`, { body: { changes } });
}

export function fetchInsights(api: ApiClient): Promise<Insights> {
  return api.request('GET', '/insights');
}
