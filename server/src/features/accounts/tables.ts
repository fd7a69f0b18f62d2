import type { Member } from '@incident/core/records/member';
import type { Role } from '@incident/core/records/role';
import type { Migrations } from '../../foundation/db/open';
import type { Db } from '../../foundation/db/tables';

declare module '../../foundation/db/tables' {
  interface Tables {
    /** What signs a member in. Name, role and the rest are in the member's synced record. */
    accounts: { uid: string; org_id: string; email: string; password_hash: string };
    sessions: { token_hash: string; uid: string; org_id: string; expires_at: number };
    /** Whose the tokens of release 0.1.0 were. Later ones say so themselves. */
    early_tokens: { token_hash: string; uid: string; org_id: string };
    invites: {
      code: string;
      org_id: string;
      role: Role;
      /** A JSON list. */
      site_ids: string | null;
      /** Null for an invite that release 0.1.0 stored. */
      made_by: string | null;
      expires_at: number;
      uses: number;
      joined: number;
      /** Who took the last use. */
      used_by: string | null;
    };
    /** The secrets have passed through `seal`. `last_step` is that of the last code used. */
    authenticators: { uid: string; secret: string | null; unconfirmed: string | null; last_step: number };
    recovery_codes: { uid: string; code_hash: string };
    /** `made_by` is the admin who was shown the link. */
    reset_links: { token_hash: string; uid: string; made_by: string | null; expires_at: number };
    attempt_counts: { key: string; count: number; resets_at: number };
  }
}

/** Nothing tells who made these, so an admin who has left or was demoted may still hold one that opens every record. */
async function endInvitesOfUnknownAdmins(db: Db) {
  const unused = db.selectFrom('invites').select('org_id').where('used_by', 'is', null);
  const members = await db
    .selectFrom('records')
    .select(['org_id', 'created_seq', 'data'])
    .where('entity', '=', 'member')
    .where('org_id', 'in', unused)
    .execute();
  for (const { org_id, created_seq, data } of members) {
    const member: Member | undefined = data ? JSON.parse(data) : undefined;
    const demotion = db
      .selectFrom('history')
      .select('seq')
      .where('org_id', '=', org_id)
      .where('about_seq', '=', created_seq)
      .where('entry', 'like', '%"field":"role","from":"admin"%');
    const steppedDown = member?.role === 'admin' ? !member.active : await demotion.executeTakeFirst();
    if (!steppedDown) continue;
    await db
      .deleteFrom('invites')
      .where('org_id', '=', org_id)
      .where('used_by', 'is', null)
      .where('role', '!=', 'reporter')
      .execute();
  }
}

export const accountMigrations: Migrations = {
  '020-accounts': {
    async up(db: Db) {
      await db.schema
        .createTable('accounts')
        .addColumn('uid', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', (column) => column.notNull())
        .execute();
      await db.schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('sessions_uid').on('sessions').column('uid').execute();
      await db.schema
        .createTable('invites')
        .addColumn('code', 'text', (column) => column.primaryKey())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .addColumn('role', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addColumn('used_by', 'text')
        .execute();
      await db.schema.createIndex('invites_org').on('invites').column('org_id').execute();
      await db.schema
        .createTable('attempt_counts')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('count', 'integer', (column) => column.notNull())
        .addColumn('resets_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
  '021-reset-links': {
    async up(db: Db) {
      await db.schema
        .createTable('reset_links')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('made_by', 'text')
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
  '022-early-tokens': {
    async up(db: Db) {
      await db.schema
        .createTable('early_tokens')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('org_id', 'text', (column) => column.notNull())
        .execute();
      const columns = ['token_hash', 'uid', 'org_id'] as const;
      await db
        .insertInto('early_tokens')
        .columns(columns)
        .expression(db.selectFrom('sessions').select(columns))
        .execute();
    },
  },
  '023-invite-makers': {
    async up(db: Db) {
      await db.schema.alterTable('invites').addColumn('made_by', 'text').execute();
      await db.schema.alterTable('invites').addColumn('site_ids', 'text').execute();
      await endInvitesOfUnknownAdmins(db);
    },
  },
  '023-invite-uses': {
    async up(db: Db) {
      const invites = db.schema.alterTable('invites');
      await invites.addColumn('uses', 'integer', (column) => column.notNull().defaultTo(1)).execute();
      await invites.addColumn('joined', 'integer', (column) => column.notNull().defaultTo(0)).execute();
      await db.updateTable('invites').set({ joined: 1 }).where('used_by', 'is not', null).execute();
    },
  },
  '024-two-factor': {
    async up({ schema }: Db) {
      await schema
        .createTable('authenticators')
        .addColumn('uid', 'text', (column) => column.primaryKey())
        .addColumn('secret', 'text')
        .addColumn('unconfirmed', 'text')
        .addColumn('last_step', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('recovery_codes')
        .addColumn('uid', 'text', (column) => column.notNull())
        .addColumn('code_hash', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('recovery_codes_key', ['uid', 'code_hash'])
        .execute();
    },
  },
};
