import { createDeepLinkAction, getDeepLinkPath } from './deepLinks';

const API_URL = 'https://api.sidefoot.example';
const PATH = '/matches/1f0c7d52-8a4e-4c1b-9d3a-5b6e7f809a1b';

it.each([
  `sidefoot:/${PATH}`,
  `${API_URL}/open${PATH}`,
  `${API_URL}/open${PATH}?matchId=other#top`,
])('reads the path of %s', url => {
  expect(getDeepLinkPath(url, API_URL)).toBe(PATH);
});

it('ignores a URL of another host', () => {
  expect(getDeepLinkPath(`${API_URL}.other.example/open${PATH}`, API_URL)).toBeUndefined();
});

it.each(['/unknown', '/matches/..%2Fme', '/matches/%'])('has no action for %s', path => {
  expect(createDeepLinkAction(path)).toBeUndefined();
});

it.each([
  ['conversations', 'Conversation'],
  ['matches', 'MatchDetail'],
  ['posts', 'Post'],
])('opens /%s/<id> in the %s screen', (resource, name) => {
  expect(createDeepLinkAction(PATH.replace('matches', resource))).toMatchObject({
    payload: { name },
  });
});
