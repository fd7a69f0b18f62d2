import { adminGroups } from '../components/Admin/rows';
import { SourcesCard } from '../components/Admin/SourcesCard';
import { Card } from '../components/kit/Card';
import { ListRow } from '../components/kit/ListRow';
import { Screen } from '../components/shared/Screen';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';

export function Admin({ navigation }: ScreenProps) {
  const t = useText('admin');
  const { phrase } = useFormat();
  return (
    <Screen title={t('title')} side={<SourcesCard />}>
      {adminGroups.map(({ title, rows }) => (
        <Card key={phrase(title)} title={phrase(title)} gap="xs">
          {rows.map(({ screen, icon, title: name }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={phrase(name)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
