import type { Language } from '../text/languages';
import { formerMemberLabel, guestLabel } from '../text/vocabulary';
import type { AlertKind } from './alert';
import type { BaseRecord } from './base';
import { guestUid } from './guest';
import type { Role } from './role';

/** A sync cursor names them, and travels in a URL. */
export const maxSites = 50;

/** Others get less than the member themself: see `redact`. */
export interface Member extends BaseRecord {
  uid: string;
  name: string;
  active: boolean;
  /** The account was deleted: name and e-mail are gone. */
  former?: boolean;
  email?: string;
  role?: Role;
  /** A supervisor's sites. */
  siteIds?: string[];
  /** Signs in with an authenticator app. */
  twoFactor?: boolean;
  /** Must set one up, and until then acts as a reporter and is told that role. The server derives it. */
  awaitsTwoFactor?: boolean;
  /** Absent until they sign up in the app or choose one: till then the app follows the device, and mail is English. */
  language?: Language;
  pushToken?: string;
  /** The notifications that the member switched off. */
  muted?: AlertKind[];
}

export function memberName(member: Member | undefined, language: Language): string {
  return member && !member.former ? member.name : formerMemberLabel[language];
}

/** Of whoever wrote something, who may also be a guest. */
export const writerName = (uid: string, member: Member | undefined, language: Language): string =>
  uid === guestUid ? guestLabel[language] : memberName(member, language);
