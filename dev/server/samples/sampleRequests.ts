// A valid request for every route and frame. The invalid-input tests alter them, and a benchmark times them.
import { randomUUID } from 'node:crypto';

import type { ClientFrameType, ClientPayloads } from '@sidefoot/api-contract';

import type { GeneratedUser } from '../generatedUser';
import {
  SAMPLE_CITY_ID as cityId,
  SAMPLE_PHOTO,
  SAMPLE_SEARCH,
  type SampleData,
} from './sampleData';

export interface SampleRequest {
  /** Defaults to the sample data's owner. */
  user?: GeneratedUser;
  /** The values of the route's path parameters, in order. */
  params?: string[];
  query?: Record<string, string>;
  body?: object;
}

export const NO_INPUT = (): SampleRequest => ({});

const PAGE = { cursor: '', limit: '20' };
const MATCH_SEARCH = {
  cityId,
  radiusKm: '25',
  dateFrom: '2027-01-01',
  dateTo: '2099-01-01',
  levels: '2,3,4',
  weekdays: '1,2,3,4,5,6',
  hasSpots: 'true',
};
const GROUP = { name: 'Sunday League', description: 'Every week' };

function createUploadForm(): FormData {
  const form = new FormData();
  form.append('file', new Blob([SAMPLE_PHOTO]), 'photo.jpg');
  return form;
}

// prettier-ignore
export const SAMPLE_REQUESTS: Record<string, (data: SampleData) => SampleRequest> = {
  'GET /openapi.json': NO_INPUT,
  'GET /health/live': NO_INPUT,
  'GET /health/ready': NO_INPUT,
  'GET /.well-known/apple-app-site-association': NO_INPUT,
  'GET /.well-known/assetlinks.json': NO_INPUT,
  'GET /terms': NO_INPUT,
  'GET /privacy': NO_INPUT,
  'GET /delete-account': NO_INPUT,
  'GET /support-contact': NO_INPUT,

  'GET /auth/providers': NO_INPUT,
  'POST /auth/request-code': data => ({ body: { email: data.member.email } }),
  'POST /auth/verify': data => ({ body: { email: data.owner.email, code: data.signInCode, birthDate: '1990-06-15' } }),
  'POST /auth/refresh': data => ({ body: { refreshToken: data.owner.refreshToken } }),
  'POST /auth/sign-out': data => ({ body: { refreshToken: data.member.refreshToken } }),
  'GET /me': NO_INPUT,
  'PUT /me/profile': () => ({ body: { displayName: 'Sam', position: 'GK', skillLevel: 2, cityId } }),
  'PUT /me/photo': data => ({ body: { attachmentId: data.uploadId } }),
  'GET /players/{id}': data => ({ params: [data.member.id] }),
  'DELETE /account': () => ({ query: { eraseText: 'true' } }),

  'GET /membership': NO_INPUT,
  'POST /billing/transactions': ({ signedTransaction }) => ({ body: { signedTransaction } }),
  'POST /billing/app-store-notifications': ({ signedPayload }) => ({ body: { signedPayload } }),

  'GET /cities': () => ({ query: { q: 'portl' } }),
  'GET /cities/{id}': () => ({ params: [cityId] }),
  'GET /cities/{id}/nearby': () => ({ params: [cityId] }),
  'POST /cities/nearest': () => ({ body: { lat: 45.52, lon: -122.68 } }),
  'GET /venues': () => ({ query: { ...PAGE, cityId, q: 'park' } }),
  'POST /venues': () => ({ body: { name: 'Park', address: randomUUID(), cityId, lat: 45.5, lon: -122.6 } }),

  'GET /matches': () => ({ query: { ...PAGE, ...MATCH_SEARCH } }),
  'GET /matches/map': () => ({ query: MATCH_SEARCH }),
  'GET /me/matches': () => ({ query: { ...PAGE, period: 'past' } }),
  'POST /matches': data => ({ body: { ...data.matchBody, repeatWeeks: 1, templateId: data.templateId } }),
  'GET /matches/{id}': data => ({ params: [data.matchId] }),
  'PATCH /matches/{id}': data => ({ params: [data.matchId], body: { ...data.matchBody, capacity: 12 } }),
  'DELETE /matches/{id}': data => ({ params: [data.matchId] }),
  'POST /matches/{id}/join': data => ({ user: data.outsider, params: [data.matchId] }),
  'POST /matches/{id}/leave': data => ({ user: data.member, params: [data.matchId] }),
  'DELETE /matches/{id}/roster/{userId}': data => ({ params: [data.matchId, data.member.id] }),
  'POST /matches/{id}/roster/{userId}/confirm': data => ({ params: [data.matchId, data.member.id] }),
  'POST /matches/{id}/roster/{userId}/reinstate': data => ({ params: [data.matchId, data.removedUserId] }),
  'POST /matches/{id}/roster/{userId}/hand-over': data => ({ params: [data.matchId, data.member.id] }),
  'GET /open/matches/{id}': data => ({ params: [data.matchId] }),
  'GET /calendar/matches/{id}': data => ({ params: [data.matchId] }),

  'GET /matches/{id}/attendance': data => ({ params: [data.pastMatchId] }),
  'PATCH /matches/{id}/attendance': data => ({ params: [data.pastMatchId], body: { changes: [{ userId: data.member.id, attendance: 'present' }] } }),
  'GET /insights': NO_INPUT,
  'GET /favorite-venues': NO_INPUT,
  'PUT /favorite-venues/{id}': data => ({ params: [data.venueId] }),
  'DELETE /favorite-venues/{id}': data => ({ params: [data.venueId] }),
  'GET /saved-searches': NO_INPUT,
  'POST /saved-searches': () => ({ body: { ...SAMPLE_SEARCH, radiusKm: 5 } }),
  'PATCH /saved-searches/{id}': data => ({ params: [data.savedSearchId], body: { alertOn: false } }),
  'DELETE /saved-searches/{id}': data => ({ params: [data.savedSearchId] }),
  'GET /templates': NO_INPUT,
  'POST /templates': data => ({ body: data.templateBody }),
  'DELETE /templates/{id}': data => ({ params: [data.templateId] }),

  'GET /notifications': () => ({ query: { ...PAGE, uses24HourClock: 'true' } }),
  'GET /notifications/badge': NO_INPUT,
  'POST /notifications/read': () => ({ body: { newestNotificationId: randomUUID() } }),
  'GET /me/notification-prefs': NO_INPUT,
  'PUT /me/notification-prefs': () => ({ body: { matchUpdates: true, chat: false, alerts: true, groups: true } }),
  'PUT /me/device': data => ({ body: { deviceToken: { platform: 'ios', token: data.deviceToken, environment: 'sandbox' }, uses24HourClock: true } }),
  'POST /me/device/poll': NO_INPUT,
  'POST /auth/unregister-device': data => ({ body: { token: data.deviceToken } }),

  'GET /conversations': () => ({ query: { ...PAGE, type: 'match' } }),
  'GET /conversations/unread-counts': NO_INPUT,
  'POST /conversations/direct': data => ({ body: { userId: data.member.id } }),
  'GET /conversations/{id}': data => ({ params: [data.matchId] }),
  'PUT /conversations/{id}/mute': data => ({ params: [data.matchId], body: { isMuted: true } }),
  'GET /conversations/{id}/messages': data => ({ params: [data.matchId], query: PAGE }),
  'DELETE /messages/{id}': data => ({ params: [data.messageId] }),
  'POST /media': () => ({ body: createUploadForm() }),
  'GET /media/{id}': data => ({ params: [data.uploadId] }),
  'GET /media/{id}/thumbnail': data => ({ params: [data.uploadId] }),
  'POST /media/{id}/link': data => ({ params: [data.uploadId] }),
  'GET /media/{id}/signed': data => ({ params: [data.uploadId], query: { signature: data.signature } }),

  'GET /groups': () => ({ query: { ...PAGE, cityId, q: '' } }),
  'POST /groups': () => ({ body: { ...GROUP, cityId } }),
  'GET /groups/{id}': data => ({ params: [data.groupId] }),
  'PUT /groups/{id}': data => ({ params: [data.groupId], body: GROUP }),
  'POST /groups/{id}/join': data => ({ user: data.outsider, params: [data.groupId] }),
  'POST /groups/{id}/leave': data => ({ params: [data.groupId] }),
  'GET /groups/{id}/members': data => ({ params: [data.groupId], query: PAGE }),
  'DELETE /groups/{id}/members/{userId}': data => ({ params: [data.groupId, data.member.id] }),
  'GET /groups/{id}/posts': data => ({ params: [data.groupId], query: PAGE }),
  'POST /groups/{id}/posts': data => ({ params: [data.groupId], body: { body: 'Post', attachmentIds: [data.uploadId] } }),
  'GET /posts/{id}': data => ({ params: [data.postId] }),
  'DELETE /posts/{id}': data => ({ params: [data.postId] }),
  'PUT /posts/{id}/reaction': data => ({ params: [data.postId], body: { hasReacted: true } }),
  'GET /posts/{id}/comments': data => ({ params: [data.postId], query: PAGE }),
  'POST /posts/{id}/comments': data => ({ params: [data.postId], body: { body: 'Reply', parentCommentId: data.commentId } }),
  'DELETE /comments/{id}': data => ({ params: [data.commentId] }),

  'GET /blocks': () => ({ query: PAGE }),
  'PUT /blocks/{userId}': data => ({ params: [data.member.id] }),
  'DELETE /blocks/{userId}': data => ({ params: [data.member.id] }),
  'POST /reports': data => ({ user: data.member, body: { targetType: 'post', targetId: data.postId, reason: 'spam', note: 'Note' } }),
  'GET /staff/reported-items': () => ({ query: { ...PAGE, queue: 'open' } }),
  'GET /staff/reported-items/{id}': data => ({ params: [data.reportedItemId] }),
  'PUT /staff/reported-items/{id}/resolution': data => ({ params: [data.reportedItemId], body: { resolution: 'suspend' } }),
  'GET /staff/suspensions': () => ({ query: PAGE }),
  'DELETE /staff/suspensions/{userId}': data => ({ params: [data.member.id] }),
};

// prettier-ignore
export const SAMPLE_FRAMES: { [Type in ClientFrameType]: (data: SampleData) => ClientPayloads[Type] } = {
  'session.authenticate': data => ({ accessToken: data.owner.accessToken }),
  'session.ping': () => ({}),
  'topic.subscribe': data => ({ type: 'match', id: data.matchId }),
  'topic.unsubscribe': data => ({ type: 'group', id: data.groupId }),
  'message.send': data => ({ conversationId: data.matchId, clientMessageId: randomUUID(), body: 'Reply', replyToId: data.messageId, attachmentIds: [] }),
  'reaction.toggle': data => ({ messageId: data.messageId }),
  'conversation.read': data => ({ conversationId: data.matchId, sequenceNumber: 1 }),
};

export function formatSamplePath(route: string, { params = [], query }: SampleRequest): string {
  const remainingParams = [...params];
  const path = route
    .replace(/^\w+ /, '')
    .replace(/\{\w+\}/g, () => encodeURIComponent(remainingParams.shift() ?? ''));
  return `${path}?${new URLSearchParams(query).toString()}`;
}
