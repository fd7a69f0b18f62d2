import { z } from 'zod';
import { compareText } from '../text/order';
import type { BaseRecord } from './base';
import type { KeepsLostValues } from './lostValues';
import { failWith, text } from './values';

/** In the order in which they are shown: whoever can help first. */
export const contactRoles = ['first_aider', 'gate', 'safety_manager', 'other'] as const;

/** Someone to call when a person is hurt. Without a site it holds for the whole organisation. */
export interface Contact extends BaseRecord, KeepsLostValues {
  siteId?: string;
  role: (typeof contactRoles)[number];
  name?: string;
  phone: string;
}

/** What it takes to show and call one. */
export type CallableContact = Pick<Contact, 'id' | 'role' | 'name' | 'phone'>;

/** A phone would dial the zero in `+31 (0)6`, which is only for callers within the country. */
const dialledIn = (phone: string) => phone.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[\s()./-]/g, '');

export const dialLink = (phone: string) => `tel:${dialledIn(phone)}`;

/** Kept as it was typed. An internal number of two digits will do. */
export const phoneNumber: z.ZodType<string> = text(30, 1).check((payload) => {
  if (payload.value && !/^\+?\d{2,17}$/.test(dialledIn(payload.value))) failWith(payload, 'invalid_phone');
});

export const firstToCall = (a: Contact, b: Contact): number =>
  Number(!a.siteId) - Number(!b.siteId) ||
  contactRoles.indexOf(a.role) - contactRoles.indexOf(b.role) ||
  compareText(a.name ?? a.phone, b.name ?? b.phone);

/** The site's own, and then the organisation's. */
export const contactsFor = (contacts: readonly Contact[], siteId: string | undefined): CallableContact[] =>
  contacts
    .filter((contact) => !contact.siteId || contact.siteId === siteId)
    .sort(firstToCall)
    .map(({ id, role, name, phone }) => ({ id, role, name, phone }));
