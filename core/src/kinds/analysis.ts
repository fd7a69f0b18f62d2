import { z } from 'zod';
import { analysisMethods, type Analysis } from '../records/analysis';
import type { Incident } from '../records/incident';
import { id, text, mediaPath, textLimits } from '../records/values';
import { allowIf, can, type Actor } from '../rules/permissions';
import { requireNotClosed } from '../rules/status';
import { fold } from '../text/fold';
import type { Kind } from './kind';

/** Integrations also write the methods as people do: `what-if`, `5-why`. */
const method = z
  .string()
  .overwrite((name) => fold(name).replace(/[- ]/, '_').replace(/^5_?/, 'five_'))
  .pipe(z.enum(analysisMethods));

function permitAnalysis(actor: Actor, incident: Incident | undefined): void {
  allowIf(can(actor, 'investigate'));
  requireNotClosed(incident);
}

export const analysisKind: Kind<Analysis> = {
  collection: 'analyses',
  parent: { of: ['incident'] },
  fields: {
    incidentId: id,
    method,
    findings: text(20_000, 1),
    attachmentPath: mediaPath,
    attachmentName: text(255),
  },
  lists: { rootCauses: { item: text(textLimits.address, 1), max: 50 } },
  required: ['method', 'findings'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at }),
  permit: ({ actor, incident }) => permitAnalysis(actor, incident),
  permitDelete: (_analysis, { actor }, incident) => permitAnalysis(actor, incident),
  audience: 'involved',
  files: { attachment: true },
};
