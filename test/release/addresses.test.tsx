import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';
import {SCREEN_PATHS} from '#common/routes';

const below = (start: string, ends: string) => [start, ...ends.split(' ').map(end => `${start}/${end}`)];

/** On posters, in bookmarks and in pushes. */
const OF_RELEASE_1_0 = [
  '/',
  '/tv',
  ...below('/p/K7M2PX', 'join wait/1 claim/1 chat book appointments prescription forms forms/1 privacy'),
  ...below('/staff', 'board chat chat/1 appointments prescriptions forms'),
  ...below('/staff/settings', 'setup practice queues rooms hours booking chat forms forms/1 workflows branding'),
  ...below('/staff/settings', 'tv statistics team security account'),
];

const screenAt = (path: string) => {
  const state = getStateFromPath(path, {screens: SCREEN_PATHS});
  return state && findFocusedRoute(state)?.name;
};

test("each of release 1.0's addresses still leads to a screen", () => {
  expect(OF_RELEASE_1_0.filter(path => !screenAt(path))).toEqual([]);
  expect(screenAt('/staff/forms')).toBe('Inbox');
  expect(screenAt('/staff/settings/unknown')).toBeUndefined();
});
