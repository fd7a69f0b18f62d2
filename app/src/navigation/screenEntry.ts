import { canSomewhere, type Verb } from '@incident/core/rules/permissions';
import type { Role } from '@incident/core/records/role';
import type { ComponentType } from 'react';
import { lazyScreen } from './lazyScreen';
import type { ScreenName, ScreenProps } from './params';

type ScreenComponent<Name extends ScreenName> = ComponentType<ScreenProps<Name>>;

export interface ScreenEntry {
  name: ScreenName;
  /** The URL without its leading slash. Parameters that it does not name go in the query. */
  path: string;
  component: ComponentType<object>;
  /** Who may open it: every member unless stated. `lapsedToo` adds whoever holds a device whose sign-in has ended. */
  access?: Verb | 'signedOut' | 'lapsedToo' | 'anyone';
}

type Options<Name extends ScreenName> = Pick<ScreenEntry, 'path' | 'access'> &
  (
    | { component: ScreenComponent<Name> }
    /** Fetches the screen's code on first use. The module exports the screen under its name. */
    | { load: () => Promise<Record<Name, ScreenComponent<Name>>> }
  );

export function screen<Name extends ScreenName>(name: Name, options: Options<NoInfer<Name>>): ScreenEntry {
  const component =
    'load' in options
      ? lazyScreen<ScreenProps<Name>>(async () => (await options.load())[name])
      : options.component;
  // The navigator hands each screen the props of its own name, which one list can't express.
  return { name, path: options.path, access: options.access, component: component as ComponentType<object> };
}

/** `role` is absent while nobody is signed in. */
export function isOpenTo({ access }: ScreenEntry, role: Role | undefined, lapsed = false): boolean {
  if (access === 'anyone') return true;
  if (access === 'lapsedToo') return lapsed || role !== undefined;
  if (access === 'signedOut') return role === undefined;
  return role !== undefined && (access === undefined || canSomewhere({ role }, access));
}
