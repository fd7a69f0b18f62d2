import { flagParam } from '@incident/core/search/params';
import { languages, type Language } from '@incident/core/text/languages';
import { z } from 'zod';
import type { Session } from '../auth/sessions';

/** The query parameters that every export takes. */
export const exportOptions = {
  language: z.enum(languages).optional().describe("The member's own unless stated"),
  injuries: flagParam.optional().describe('Include injury data, which is health data'),
};

export function readExportOptions(query: { language?: Language; injuries?: string }, { member }: Session) {
  return { language: query.language ?? member.language ?? 'en', injuryData: query.injuries === 'true' };
}
