import { createTestDevice, server, setUpAppTests } from '../../../test/app';
import { createAppServices } from '../appServices';
import { fetchCurrentUser } from '../endpoints/users';
import { NetworkError } from './errors';

const AFTER_ACCESS_TOKEN_EXPIRY = '2027-01-07T13:00:00Z';
const AFTER_REFRESH_TOKEN_EXPIRY = '2028-01-07T12:00:00Z';
const realFetch = fetch;

setUpAppTests();
afterEach(() => {
  globalThis.fetch = realFetch;
  jest.useRealTimers();
});

async function createSignedInServices() {
  const services = createAppServices(createTestDevice());
  const user = await server.createTestUser();
  await services.sessionStore.startSession(await server.createTestSession(user.id));
  return { ...services, user };
}

it('refreshes once and stays signed in for five parallel requests with an expired token', async () => {
  const { api, sessionStore, user } = await createSignedInServices();
  await server.setServerTime(AFTER_ACCESS_TOKEN_EXPIRY);
  const fetchSpy = (globalThis.fetch = jest.fn(realFetch));

  const users = await Promise.all(Array.from({ length: 5 }, () => fetchCurrentUser(api)));

  expect(users.map(({ id }) => id)).toEqual(Array(5).fill(user.id));
  expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  expect(sessionStore.getSession()).not.toBeNull();
});

it('signs out when the refresh token is rejected', async () => {
  const { api, sessionStore } = await createSignedInServices();
  await server.setServerTime(AFTER_REFRESH_TOKEN_EXPIRY);

  await expect(fetchCurrentUser(api)).rejects.toMatchObject({ status: 401 });

  expect(sessionStore.getSession()).toBeNull();
});

it('stays signed in when the refresh fails with a network error', async () => {
  const { api, sessionStore } = await createSignedInServices();
  await server.setServerTime(AFTER_ACCESS_TOKEN_EXPIRY);
  globalThis.fetch = (url, init) =>
    url.endsWith('/auth/refresh') ? Promise.reject(new TypeError()) : realFetch(url, init);

  await expect(fetchCurrentUser(api)).rejects.toThrow(NetworkError);

  expect(sessionStore.getSession()).not.toBeNull();
});

it('creates one match when the first response is lost', async () => {
  const { api } = await createSignedInServices();
  const body = await server.createMatchBody();
  globalThis.fetch = jest.fn(realFetch).mockImplementationOnce(async (url, init) => {
    await realFetch(url, init);
    throw new TypeError('Network request failed');
  });

  const match = await api.request('POST', '/matches', { body });

  expect(await api.request('GET', '/me/matches')).toMatchObject({ items: [{ id: match.id }] });
});

it('rejects with NetworkError after two timeouts of 10 seconds', async () => {
  const { api } = await createSignedInServices();
  jest.useFakeTimers();
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const onRejected = jest.fn();

  fetchCurrentUser(api).catch(onRejected);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.any(NetworkError));
});
