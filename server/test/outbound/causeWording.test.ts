import en from '../../../core/src/locales/en/options.json';
import nl from '../../../core/src/locales/nl/options.json';
import { expect, test } from 'vitest';
import { registerAdmin } from '../support/client';
import { readDocument } from '../support/documents';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();

test.each([
  ['en', 'pdf', en],
  ['nl', 'docx', nl],
] as const)(
  "an analysis's causes are printed as their labels, in %s and %s",
  async (language, format, options) => {
    const causes = Object.entries(options).filter(([key]) => key.startsWith('rootCauses.'));
    const admin = await registerAdmin(server.url);
    await admin.edit('member', admin.uid, { language });
    const incidentId = await admin.report();
    const rootCauses = causes.map(([key]) => key.replace('rootCauses.', ''));
    await admin.create('analysis', { incidentId, method: 'tripod', findings: 'Worn', rootCauses });

    const { bytes } = await admin.request('GET', `/incidents/${incidentId}/export?format=${format}`);
    const { text } = await readDocument(bytes, format);
    expect(causes).toHaveLength(11);
    for (const [, label] of causes) expect(text).toContain(label);
    expect(text).not.toMatch(/[a-z]_[a-z]/);
  },
);
