import type { Rule } from '@incident/core/integrations/automation';
import type { Webhook } from '@incident/core/integrations/webhooks';
import { useState } from 'react';
import { useFetched } from '../api/useFetched';
import { ListScreen } from '../components/Admin/ListScreen';
import { RuleCard } from '../components/Admin/RuleCard';
import { RuleSheet } from '../components/Admin/RuleSheet';
import { useText } from '../i18n/useText';

export function Automation() {
  const t = useText('integrations');
  const list = useFetched<{ items: Rule[] }>('/automation-rules');
  const hooks = useFetched<{ items: Webhook[] }>('/webhooks');
  const webhooks = hooks.data?.items ?? [];
  const [editing, setEditing] = useState<{ rule?: Rule }>();

  function edit(rule?: Rule) {
    void hooks.reload();
    setEditing({ rule });
  }

  return (
    <ListScreen
      title={t('rules')}
      list={list}
      empty={{ icon: 'flash-outline', title: t('noRules'), text: t('rulesPurpose') }}
      add={{ label: t('addRule'), onPress: () => edit() }}
      renderItem={(rule) => (
        <RuleCard
          key={rule.id}
          rule={rule}
          webhooks={webhooks}
          onEdit={() => edit(rule)}
          onChanged={list.reload}
        />
      )}
    >
      {editing && (
        <RuleSheet
          rule={editing.rule}
          webhooks={webhooks}
          onSaved={list.reload}
          onClose={() => setEditing(undefined)}
        />
      )}
    </ListScreen>
  );
}
