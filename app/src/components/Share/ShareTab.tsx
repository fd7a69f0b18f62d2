import { TabPage } from '../IncidentDetail/TabPage';
import type { TabProps } from '../IncidentDetail/tabs';
import { ColleaguesCard } from './ColleaguesCard';
import { OutsidersCard } from './OutsidersCard';

export default function ShareTab({ incident }: TabProps) {
  return (
    <TabPage>
      <ColleaguesCard incident={incident} />
      <OutsidersCard incident={incident} />
    </TabPage>
  );
}
