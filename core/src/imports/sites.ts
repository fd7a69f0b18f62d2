import { problem, type Problem } from '../problems';
import { codePointCount, textLimits } from '../records/values';
import { importLimits, LEAVE_EMPTY, NEW_SITE } from './protocol';
import type { Setting } from './targets';
import type { Words } from './words';

export interface NewSite {
  id: string;
  name: string;
}

/** Decides, for each name in the site column, which site it is. */
export class SiteChoice {
  readonly created: NewSite[] = [];
  readonly notes: Problem[] = [];
  private readonly byWord = new Map<string, NewSite | undefined>();

  /** Unknown names become sites if this member may add sites, unless their number shows them to be free text. */
  constructor(words: Words | undefined, sites: Setting['sites'], mayCreate: boolean, newId: () => string) {
    const entries = words?.all() ?? [];
    const unknown = entries.filter(({ code }) => code === undefined || code === NEW_SITE);
    const byId = new Map(sites.map((site) => [site.id, site]));
    const creates = mayCreate && unknown.length <= importLimits.newSites;
    for (const entry of unknown) {
      const name = entry.word.replace(/\s+/g, ' ');
      entry.code = creates && codePointCount(name) <= textLimits.name ? NEW_SITE : LEAVE_EMPTY;
      if (entry.code !== NEW_SITE) continue;
      const site = { id: newId(), name };
      this.created.push(site);
      this.byWord.set(entry.word, site);
    }
    for (const { word, code = '' } of entries) if (byId.has(code)) this.byWord.set(word, byId.get(code));

    const left = unknown.length - this.created.length;
    if (this.created.length > 0)
      this.notes.push(problem('import_new_sites', { params: { count: this.created.length } }));
    if (left > 0) this.notes.push(problem('import_unknown_sites', { params: { count: left } }));
  }

  siteOf(word: string): NewSite | undefined {
    return this.byWord.get(word);
  }
}
