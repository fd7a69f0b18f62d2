import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { addMonths, monthOf, monthsFrom } from '@incident/core/kpis/period';
import { can } from '@incident/core/rules/permissions';
import { roles } from '@incident/core/records/role';
import type { Edit } from '@incident/core/sync/protocol';
import { dayIn } from '@incident/core/time/calendar';
import { expect, test } from 'vitest';
import { button, productUnderTest, shown } from './support/product';
import { signIn } from './support/device';
import { fromRoot } from './support/server';

const BUDGET_BYTES = 400_000;
const product = productUnderTest();

/** Two calm years and a spike, so that Home has an insight to show. */
function history(): Edit[] {
  const spike = addMonths(monthOf(dayIn('Europe/Amsterdam', Date.now())), -1);
  const months = [...monthsFrom(addMonths(spike, -24), spike), spike, spike];
  return months.flatMap((month) =>
    Array.from({ length: 8 }, () => ({
      entity: 'incident',
      recordId: randomUUID(),
      fields: { title: 'Clamp fell', category: 'safety', occurredAt: `${month}-15T10:00:00Z` },
    })),
  );
}

test.for(roles)(
  'the first load of a whole Home and the report form is under 400 kB: %s',
  async (role, { skip, annotate }) => {
    if (!existsSync(fromRoot('dist/web/index.html.gz'))) skip('A --quick build is not minified.');
    const admin = await product.newOrganisation();
    await admin.push(...history());
    const member = await admin.invite(role);
    await member.report({ title: 'Loose cable' });
    const { page } = await product.open(undefined);
    await signIn(page, member);
    await shown(page, 'Loose cable').waitFor();
    if (can({ role }, 'investigate')) await page.getByTestId('insight').waitFor();
    await button(page, 'Report incident').click();
    await page.getByRole('heading', { name: 'Report incident' }).waitFor();

    const requested = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
    );
    const files = [...new Set(['/index.html', ...requested])]
      .map((path) => fromRoot(`dist/web${path}`))
      .filter((file) => existsSync(file));
    const bytes = files.reduce((sum, file) => sum + gzipSync(readFileSync(file), { level: 9 }).length, 0);
    await annotate(`${Math.round(bytes / 1000)} kB gzipped in ${files.length} files`);
    expect(files.filter((file) => file.endsWith('.woff2'))).toHaveLength(4);
    expect(bytes).toBeLessThan(BUDGET_BYTES);
  },
);
