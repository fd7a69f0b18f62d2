import { wordingFor } from '@incident/core/charts/wording';
import { figuresInSlices } from '@incident/core/kpis/figures';
import { filterQuerySchema, resolveFilter, type Filter } from '@incident/core/kpis/filter';
import { tellsOfHealth } from '@incident/core/kpis/questions';
import { Refusal } from '@incident/core/problems';
import { flagParam } from '@incident/core/search/params';
import type { Actor } from '@incident/core/rules/permissions';
import { giveWay } from '../../foundation/giveWay';
import { disclosedFigures } from './disclosedFigures';
import { translator } from '@incident/core/text/translate';
import { MINUTE } from '@incident/core/time/calendar';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { sendDocument } from '../../foundation/documents/send';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';
import { documentFormats } from '../../foundation/documents/model';
import { readOrganisation } from '../../foundation/records/read';
import { readLetterhead } from '../exports/letterhead';
import { OrganisationFacts } from './organisationFacts';
import { reviewDocument } from './review';
import { readReviewRecords } from './reviewRecords';

const tags = ['KPIs'];
/** An organisation whose figures nobody asks for gives its memory back. */
const KEPT_WHILE_IDLE = 30 * MINUTE;
/** Records, of all organisations together. One that has more is kept alone. */
const MOST_KEPT = 150_000;
/** An organisation's forms and sites take about as much as this many records. */
const EMPTY_WEIGHT = 200;

export const kpis: Capability = {
  routes(api, services) {
    const kept = new LRUCache<string, OrganisationFacts>({
      maxSize: MOST_KEPT,
      ttl: KEPT_WHILE_IDLE,
      ttlAutopurge: true,
    });
    api.addHook('onClose', async () => kept.clear());

    async function factsFor(actor: Actor) {
      const held = kept.get(actor.orgId) ?? new OrganisationFacts(services, actor.orgId);
      const keep = () => {
        // The cache weighs only what is new to it.
        kept.delete(actor.orgId);
        kept.set(actor.orgId, held, { size: Math.min(held.size + EMPTY_WEIGHT, MOST_KEPT) });
      };
      keep();
      return held.factsFor(actor).finally(keep);
    }

    async function figuresFor(actor: Actor, asked: Partial<Filter>) {
      const facts = await factsFor(actor);
      const filter = resolveFilter(asked, facts.today);
      const steps = figuresInSlices(facts, filter);
      for (;;) {
        await giveWay();
        const { done, value: figures } = steps.next();
        if (done) return { facts, filter, figures };
      }
    }

    api.get(
      '/kpis',
      {
        config: { access: 'member' },
        schema: {
          tags,
          summary: 'The figures behind Charts',
          description:
            "`from` and `to` are inclusive dates in the organisation's zone; the default is the last 12 months. The other filters narrow the incidents and their actions, and leave no observations. Ratios run from 0 to 1 and are null with nothing to divide by. A reporter gets the figures of their own records, and a supervisor also those of their sites, both without injury rates.",
          querystring: filterQuerySchema,
        },
      },
      async ({ actor, query }) => {
        const { figures } = await figuresFor(actor, query);
        return disclosedFigures(figures, actor);
      },
    );

    api.get(
      '/kpis/export',
      {
        config: { access: 'export' },
        compress: false,
        schema: {
          tags,
          summary: 'The monthly report, or the review of any other period',
          description: 'A filter that tells of an injury needs `injuries=true`.',
          querystring: filterQuerySchema.extend({
            ...exportOptions,
            format: z.enum(documentFormats).default('pdf'),
            titles: flagParam.optional().describe('Include the titles of injury cases'),
          }),
        },
      },
      async ({ actor, session, query }, reply) => {
        const { language, injuryData } = readExportOptions(query, session);
        const { facts, filter, figures } = await figuresFor(actor, query);
        if (!injuryData && tellsOfHealth(facts.library, filter))
          throw new Refusal('required', { field: 'injuries' });
        const targets = await readOrganisation(services.db, actor.orgId);
        const input = { facts, filter, figures, targets, words: wordingFor(facts, language) };
        const name = `${translator('review', language)('fileName')}-${filter.from}-${filter.to}`;
        return sendDocument(services, reply, { name, format: query.format }, async () => {
          const records = await readReviewRecords(services.db, actor.orgId, input, query.titles === 'true');
          return reviewDocument(input, records, await readLetterhead(services, actor.orgId), injuryData);
        });
      },
    );
  },
};
