import type { BaseRecord } from '@incident/core/records/base';
import { kindOf } from '@incident/core/kinds/kinds';
import type { PullReply } from '@incident/core/sync/protocol';
import type { TestMember } from './client';

/** The least that a device does with pulls, to check the server without the real engine. */
export class Replica {
  /** By `collection/id`. */
  readonly records = new Map<string, BaseRecord>();
  cursor: string | undefined;

  constructor(readonly member: TestMember) {}

  async pullPage(): Promise<PullReply> {
    const page = await this.member.pull(this.cursor);
    if (page.reset) this.records.clear();
    for (const [collection, records] of Object.entries(page.records)) {
      for (const record of records) this.records.set(`${collection}/${record.id}`, record);
    }
    for (const { entity, id } of page.removed) this.records.delete(`${kindOf(entity).collection}/${id}`);
    this.cursor = page.cursor;
    return page;
  }

  /** Gives the ids that it was told to remove. */
  async catchUp(): Promise<string[]> {
    const removed: string[] = [];
    for (let more = true; more;) {
      const page = await this.pullPage();
      removed.push(...page.removed.map(({ id }) => id));
      more = page.more;
    }
    return removed;
  }

  ids(collection: string): string[] {
    return [...this.records].flatMap(([key, { id }]) => (key.startsWith(`${collection}/`) ? id : []));
  }
}
