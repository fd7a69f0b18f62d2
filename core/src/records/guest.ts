import { z } from 'zod';
import { id, text, textLimits } from './values';

/** Everyone who reports by poster writes under this one id, so that it tells nothing about them. */
export const guestUid = '9ce57000-5b1d-4c7e-8a36-f2d04e61b7a9';

/** What a guest chose to tell about themself. */
export const contactDetailsSchema = z
  .strictObject({ name: text(textLimits.name), company: text(textLimits.name), phone: text(40) })
  .partial();
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

/** What an incident or an observation has when it came by poster. */
export interface ByPoster {
  posterId?: string;
  /** Absent when the guest stayed anonymous. */
  contactDetails?: ContactDetails;
}

export const byPosterFields = { posterId: id, contactDetails: contactDetailsSchema };
