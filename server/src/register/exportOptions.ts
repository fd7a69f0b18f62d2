import type { Actor } from '@incident/core/rules/roles';
import { flagParam } from '@incident/core/search/params';
import { languages, type Language } from '@incident/core/text/define';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { requireRecord } from '../records/read';

export const exportOptions = {
  language: z.enum(languages).optional().describe("The member's own language by default"),
  injuries: flagParam.optional().describe('Include injury data. It is left out by default'),
};

export async function languageOf(
  db: Db,
  { orgId, uid }: Actor,
  asked: { language?: Language },
): Promise<Language> {
  return asked.language ?? (await requireRecord(db, orgId, 'member', uid)).language ?? 'en';
}
