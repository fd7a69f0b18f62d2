import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type ScreenName = keyof ReactNavigation.RootParamList;

/** Every screen's parameters, which `screens.ts` gathers from the screens themselves. */
export type Params = { [Name in ScreenName]: ReactNavigation.RootParamList[Name] };

/** A screen's props, with its own parameters. They end up in the URL, so they are strings. */
export type ScreenProps<Own extends object | undefined = undefined> = {
  route: { params: Own };
  navigation: Omit<NativeStackNavigationProp<Params>, 'setParams'> & {
    setParams(params: Partial<Own>): void;
  };
};
