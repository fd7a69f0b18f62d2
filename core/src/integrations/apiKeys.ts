import { z } from 'zod';
import { name } from '../records/values';

export const newApiKeySchema = z.object({ label: name });

export interface ApiKey {
  id: string;
  label: string;
  authorUid: string;
  createdAt: string;
  lastUsedAt?: string;
}
