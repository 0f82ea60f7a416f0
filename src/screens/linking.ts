import {getPathFromState, getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {serverUrl} from '#common/platform/device/settings';
import {pageFragment} from '#common/platform/page/fragment';
import {SCREEN_PATHS, type RootRoutes} from '#common/routes';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [serverUrl],
  config: {screens: SCREEN_PATHS},
  /** A link into a practice gets the practice's home underneath, so that Back has somewhere to go. */
  getStateFromPath(whole, config) {
    const [path = '', token = pageFragment()] = whole.split('#');
    // A wrong address inside a practice leads to its home.
    const state = getStateFromPath(path, config) ?? getStateFromPath(/^\/?p\/[^/?]+|/.exec(path)![0], config);
    const route = state?.routes[0];
    const typed =
      path.startsWith('/p/') || path.startsWith('p/')
        ? (route?.params as {code?: string} | undefined)?.code
        : undefined;
    if (!route || !typed) return state;
    const code = readPracticeCode(typed) ?? typed;
    const home = {name: 'PracticeHome', params: {code}};
    const params = {...route.params, code, ...(route.name === 'OpenLink' && {token})};
    return {routes: route.name === home.name ? [home] : [home, {name: route.name, params}]};
  },
  /** As a query, a personal link's token would reach the server and its logs with the next reload. */
  getPathFromState: (state, config) => getPathFromState(state, config).replace('/link?token=', '/link#'),
};
