import type { ApiKey } from '@incident/core/integrations/apiKeys';
import type { Webhook } from '@incident/core/integrations/webhooks';
import type { Member } from '@incident/core/records/member';
import { can } from '@incident/core/rules/permissions';
import { useEffect, useState } from 'react';
import { api } from '../../api/client';
import { problemIn } from '../../i18n/useProblemText';

interface Integration {
  /** Its address in the API. */
  path: string;
  title: string;
  kind: 'key' | 'webhook' | 'webhookOfUnknown';
  isChosen: boolean;
}

const listOf = async <Item>(path: string) => (await api.get<{ items: Item[] }>(path)).data.items;

/** A webhook whose maker is not known may be theirs, so it is offered but not chosen. */
async function fetchMadeBy(uid: string): Promise<Integration[]> {
  const [keys, webhooks] = await Promise.all([listOf<ApiKey>('/api-keys'), listOf<Webhook>('/webhooks')]);
  return [
    ...keys
      .filter(({ authorUid }) => authorUid === uid)
      .map(({ id, label }): Integration => ({
        path: `/api-keys/${id}`,
        title: label,
        kind: 'key',
        isChosen: true,
      })),
    ...webhooks
      .filter(({ authorUid = uid }) => authorUid === uid)
      .map(({ id, url, authorUid }): Integration => ({
        path: `/webhooks/${id}`,
        title: url,
        kind: authorUid ? 'webhook' : 'webhookOfUnknown',
        isChosen: Boolean(authorUid),
      })),
  ];
}

async function revoke({ path }: Integration) {
  try {
    await api.delete(path);
  } catch (error) {
    const code = problemIn(error)?.code;
    // A webhook that a rule calls cannot be deleted.
    if (code === 'webhook_in_use') await api.patch(path, { active: false });
    else if (code !== 'not_found') throw error;
  }
}

/** The keys and webhooks that an admin made, which would outlive their rights. */
export function useIntegrationsOf(member: Member) {
  const { uid } = member;
  const isAdmin = can(member, 'administer');
  const [fetched, setFetched] = useState<Integration[] | 'failed'>();
  useEffect(() => {
    if (isAdmin) fetchMadeBy(uid).then(setFetched, () => setFetched('failed'));
  }, [uid, isAdmin]);

  const items = Array.isArray(fetched) ? fetched : [];
  return {
    member,
    isAdmin,
    items,
    isLoading: isAdmin && !fetched,
    hasFailed: fetched === 'failed',
    choose: (path: string, isChosen: boolean) =>
      setFetched(items.map((item) => (item.path === path ? { ...item, isChosen } : item))),
    revokeChosen: () => Promise.all(items.filter(({ isChosen }) => isChosen).map(revoke)),
  };
}
