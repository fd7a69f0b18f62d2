import { z } from 'zod';
import { Refusal } from '../problems';
import { contactRoles, phoneNumber, type Contact } from '../records/contact';
import { lostValuesSchema } from '../records/lostValues';
import { id, text, textLimits } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';

export const contactKind: Kind<Contact> = {
  collection: 'contacts',
  fields: {
    siteId: id,
    role: z.enum(contactRoles),
    name: text(textLimits.name),
    phone: phoneNumber,
    lostValues: lostValuesSchema,
  },
  required: ['role', 'phone'],
  permit: ({ actor }) => allowIf(can(actor, 'administer')),
  decide({ authority, records, after, touched }) {
    if (after.role === 'other' && !after.name) throw new Refusal('required', { field: 'name' });
    // Dropping a deleted site, as a report does, would give its gate's number to every site.
    if (authority && after.siteId && touched.includes('siteId') && !records.get('site', after.siteId))
      throw new Refusal('unknown_site', { field: 'siteId' });
  },
  permitDelete: (_contact, { actor }) => allowIf(can(actor, 'administer')),
  audience: 'everyone',
};
