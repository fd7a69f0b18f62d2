import type { Role } from '@incident/core/records/role';
import { canSomewhere, type Verb } from '@incident/core/rules/permissions';
import type { TextKey } from '@incident/core/text/translate';
import type { ComponentType } from 'react';
import type { IconName } from '../components/kit/Icon';
import { lazyComponent } from '../components/kit/lazyComponent';
import type { Placement } from './placement';

/** A screen in the menus. Its name is the key of its label. */
export type MenuName = TextKey<'navigation'> & Capitalize<string>;
export type MenuItem = {
  placement: Placement;
  icon: IconName;
  activeIcon: IconName;
  /** The menu opens it as it was left, and not afresh. */
  keepsParams?: true;
};

interface ScreenOptions {
  /** The URL without its leading slash. Parameters that it does not name go in the query. */
  path: string;
  /** Who may open it: every member unless stated. `lapsedToo` adds whoever holds a device whose sign-in has ended. */
  access?: Verb | 'signedOut' | 'lapsedToo' | 'anyone';
  menu?: MenuItem;
  /** The sidebar entry that it belongs under, however it was reached. */
  under?: MenuName;
}

type AnyScreen = (props: never) => void;

/** `Screen` is never set: it carries the type from which the parameters are read. */
type Entry<Name, Screen> = ScreenOptions & { name: Name; component: ComponentType; Screen?: Screen };

export type ParamsOf<Screen> = Screen extends (props: infer Props) => void
  ? Props extends { route: { params: infer Params } }
    ? Params
    : undefined
  : never;

export function screen<
  Name extends string,
  Screen extends AnyScreen = never,
  Module extends Record<Name, AnyScreen> = never,
>(
  name: Name,
  options: ScreenOptions & { menu?: Name extends MenuName ? MenuItem : never } & (
      | { component: Screen }
      /** Fetches the screen's code on first use. The module exports the screen under its name. */
      | { load: () => Promise<Module> }
    ),
) {
  const component =
    'load' in options
      ? lazyComponent(async () => (await options.load())[name] as unknown as ComponentType)
      : options.component;
  // The navigator hands each screen the props of its own name, which one list can't express.
  return { ...(options as ScreenOptions), name, component: component as ComponentType } as Entry<
    Name,
    Screen | Module[Name]
  >;
}

/** `role` is absent while nobody is signed in. */
export function isOpenTo({ access }: ScreenOptions, role: Role | undefined, lapsed = false): boolean {
  if (access === 'anyone') return true;
  if (access === 'lapsedToo') return lapsed || role !== undefined;
  if (access === 'signedOut') return role === undefined;
  return role !== undefined && (access === undefined || canSomewhere({ role }, access));
}
