import { accountProblems } from './accounts';
import { deliveryProblems } from './delivery';
import { fileProblems } from './files';
import { formProblems } from './forms';
import { importProblems } from './imports';
import { outboundProblems } from './outbound';
import { statusProblems } from './status';
import { valueProblems } from './values';

/** Every refusal that the product can give. */
export const catalogue = {
  ...valueProblems,
  ...formProblems,
  ...accountProblems,
  ...fileProblems,
  ...statusProblems,
  ...outboundProblems,
  ...deliveryProblems,
  ...importProblems,
};
