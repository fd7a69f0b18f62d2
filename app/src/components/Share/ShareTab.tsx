import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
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
