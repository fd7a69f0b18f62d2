import { setImmediate } from 'node:timers/promises';
import { wordingFor } from '@incident/core/charts/wording';
import { figuresInSlices } from '@incident/core/kpis/figures';
import { filterQuerySchema, resolveFilter, type Filter } from '@incident/core/kpis/filter';
import type { Actor } from '@incident/core/rules/permissions';
import { disclosedFigures } from './disclosedFigures';
import { translator } from '@incident/core/text/translate';
import { MINUTE } from '@incident/core/time/calendar';
import type { Capability } from '../../foundation/capability';
import { sendDocument } from '../../foundation/documents/send';
import { exportOptions, readExportOptions } from '../../foundation/documents/exportOptions';
import { readOrganisation } from '../../foundation/records/read';
import { OrganisationFacts } from './organisationFacts';
import { reviewDocument } from './review';

const tags = ['KPIs'];
/** An organisation whose figures nobody asks for gives its memory back. */
const KEPT_WHILE_IDLE = 30 * MINUTE;

export const kpis: Capability = {
  routes(api, services) {
    const kept = new Map<string, { facts: OrganisationFacts; expiry: NodeJS.Timeout }>();
    api.addHook('onClose', () => kept.forEach(({ expiry }) => clearTimeout(expiry)));

    function factsOf(orgId: string): OrganisationFacts {
      const entry = kept.get(orgId) ?? {
        facts: new OrganisationFacts(services, orgId),
        expiry: setTimeout(() => kept.delete(orgId), KEPT_WHILE_IDLE).unref(),
      };
      kept.set(orgId, entry);
      entry.expiry.refresh();
      return entry.facts;
    }

    async function figuresFor(actor: Actor, asked: Partial<Filter>) {
      const facts = await factsOf(actor.orgId).factsFor(actor);
      const filter = resolveFilter(asked, facts.today);
      const steps = figuresInSlices(facts, filter);
      for (;;) {
        await setImmediate();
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
            "`from` and `to` are inclusive dates in the organisation's zone; the default is the last 12 months. Ratios run from 0 to 1 and are null with nothing to divide by. A reporter gets the figures of their own records, and a supervisor also those of their sites, both without injury rates.",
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
          summary: "A period's figures and charts as a PDF, for the management review",
          querystring: filterQuerySchema.extend(exportOptions),
        },
      },
      async ({ actor, session, query }, reply) => {
        const { language, injuryData } = readExportOptions(query, session);
        const input = await figuresFor(actor, query);
        const { name } = await readOrganisation(services.db, actor.orgId);
        const model = reviewDocument(
          { ...input, words: wordingFor(input.facts, language) },
          name,
          injuryData,
        );
        const fileName = `${translator('review', language)('fileName')}-${input.filter.from}-${input.filter.to}`;
        return sendDocument(reply, model, 'pdf', fileName);
      },
    );
  },
};
