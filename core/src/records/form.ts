import type { BaseRecord } from './base';
import type { Label, Section } from './question';

/** One published version of the custom profile. It never changes, so old answers keep their labels. */
export interface CustomForm extends BaseRecord {
  revision: number;
  name: Label;
  sections: Section[];
  authorUid: string;
  createdAt: string;
}
