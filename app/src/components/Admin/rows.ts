import type { Phrase } from '@incident/core/text/languages';
import { phrase } from '@incident/core/text/translate';
import type { ScreenName } from '../../navigation/screenProps';
import type { IconName } from '../kit/Icon';

interface AdminGroup {
  title: Phrase;
  rows: { screen: ScreenName; icon: IconName; title: Phrase }[];
}

export const adminGroups = [
  {
    title: phrase('admin', 'people'),
    rows: [
      { screen: 'Members', icon: 'people-outline', title: phrase('admin', 'members') },
      { screen: 'Invite', icon: 'person-add-outline', title: phrase('admin', 'invites') },
      { screen: 'Posters', icon: 'qr-code-outline', title: phrase('posters', 'title') },
      { screen: 'Sites', icon: 'location-outline', title: phrase('admin', 'sites') },
      { screen: 'Contacts', icon: 'call-outline', title: phrase('contacts', 'title') },
    ],
  },
  {
    title: phrase('admin', 'records'),
    rows: [
      { screen: 'OrganisationSettings', icon: 'business-outline', title: phrase('organisation', 'title') },
      { screen: 'Names', icon: 'git-merge-outline', title: phrase('names', 'title') },
      { screen: 'Import', icon: 'download-outline', title: phrase('incidentList', 'import') },
      { screen: 'Privacy', icon: 'shield-checkmark-outline', title: phrase('privacy', 'title') },
    ],
  },
  {
    title: phrase('admin', 'integrations'),
    rows: [
      { screen: 'Automation', icon: 'flash-outline', title: phrase('integrations', 'rules') },
      { screen: 'Webhooks', icon: 'git-network-outline', title: phrase('integrations', 'webhooks') },
      { screen: 'ApiKeys', icon: 'key-outline', title: phrase('integrations', 'keys') },
    ],
  },
] satisfies AdminGroup[];
