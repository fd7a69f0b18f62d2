import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { isTab, screens } from './screens';

const pathsOf = (entries: typeof screens) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['incidents://'],
  config: {
    // Puts Home under a screen opened by its URL, so that the back chevron leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(screens.filter(({ name }) => isTab(name))) },
      ...pathsOf(screens.filter(({ name }) => !isTab(name))),
    },
  },
};
