import { z } from 'zod';
import { analysisMethods, MOST_WHYS, type Analysis } from '../records/analysis';
import { id, text, textLimits } from '../records/values';
import { fold } from '../text/fold';
import { attachmentFields, partOfFile } from './investigation';
import type { Kind } from './kind';

/** Integrations also write the methods as people do: `what-if`, `5-why`. */
const method = z
  .string()
  .overwrite((name) => fold(name).replace(/[- ]/, '_').replace(/^5_?/, 'five_'))
  .pipe(z.enum(analysisMethods));

export const analysisKind: Kind<Analysis> = {
  ...partOfFile,
  collection: 'analyses',
  fields: {
    incidentId: id,
    method,
    findings: text(20_000, 1),
    whys: z.array(text(textLimits.message, 1)).min(1).max(MOST_WHYS),
    ...attachmentFields,
  },
  lists: { rootCauses: { item: text(textLimits.address, 1), max: 50 } },
  required: ['method', 'findings'],
  sensitiveFields: { whys: 'confidential' },
  audience: 'involved',
  files: { attachment: true },
};
