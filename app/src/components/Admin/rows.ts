import type { Phrase } from '@incident/core/text/define';
import { adminText } from '../../i18n/admin';
import { incidentListText } from '../../i18n/incidents';
import { integrationsText } from '../../i18n/integrations';
import type { ScreenName } from '../../navigation/params';
import type { IconName } from '../Icon';

interface AdminGroup {
  title: Phrase;
  rows: { screen: ScreenName; icon: IconName; title: Phrase }[];
}

const admin = adminText.phrases;
const integrations = integrationsText.phrases;

export const adminGroups = [
  {
    title: admin.people,
    rows: [
      { screen: 'Members', icon: 'people-outline', title: admin.members },
      { screen: 'Invite', icon: 'person-add-outline', title: admin.invites },
      { screen: 'Sites', icon: 'location-outline', title: admin.sites },
    ],
  },
  {
    title: admin.records,
    rows: [
      { screen: 'OrganisationSettings', icon: 'business-outline', title: admin.profile },
      { screen: 'Import', icon: 'document-attach-outline', title: incidentListText.phrases.import },
    ],
  },
  {
    title: admin.integrations,
    rows: [
      { screen: 'Automation', icon: 'flash-outline', title: integrations.rules },
      { screen: 'Webhooks', icon: 'git-network-outline', title: integrations.webhooks },
      { screen: 'ApiKeys', icon: 'key-outline', title: integrations.keys },
    ],
  },
] satisfies AdminGroup[];
