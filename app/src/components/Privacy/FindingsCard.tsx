import type { Finding } from '@incident/core/privacy/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Toggle } from '../kit/Toggle';

const PAGE = 50;

type Props = {
  title: string;
  hint: string;
  findings: readonly Finding[];
  chosen: ReadonlySet<string>;
  onChoose: (keys: string[], isChosen: boolean) => void;
};

export function FindingsCard({ title, hint, findings, chosen, onChoose }: Props) {
  const t = useText('privacy');
  const navigation = useNavigation();
  const [shown, setShown] = useState(PAGE);
  if (findings.length === 0) return null;
  const keys = findings.map(({ key }) => key);
  const hasAll = keys.every((key) => chosen.has(key));

  return (
    <Card title={`${title} (${findings.length})`}>
      <AppText variant="caption">{hint}</AppText>
      {findings.length > 1 && (
        <PillButton
          variant="secondary"
          label={t(hasAll ? 'chooseNone' : 'chooseAll')}
          accessibilityLabel={`${t(hasAll ? 'chooseNone' : 'chooseAll')}: ${title}`}
          onPress={() => onChoose(keys, !hasAll)}
        />
      )}
      {findings.slice(0, shown).map(({ key, what, label, excerpt, subject, incidentId, isEarlier }) => {
        const name = what === 'text' ? label : t(what);
        const isOwnRecord = what === 'member' || what === 'contact';
        return (
          <Row key={key}>
            {incidentId && (
              <RoundButton
                variant="plain"
                icon="open-outline"
                label={t('open', { subject })}
                onPress={() => navigation.navigate('IncidentDetail', { id: incidentId })}
              />
            )}
            <Stack grow>
              <Toggle
                label={[isEarlier ? `${name} (${t('earlier')})` : name, !isOwnRecord && subject]
                  .filter(Boolean)
                  .join(' · ')}
                hint={excerpt}
                value={chosen.has(key)}
                onChange={(isChosen) => onChoose([key], isChosen)}
              />
            </Stack>
          </Row>
        );
      })}
      {findings.length > shown && (
        <PillButton variant="text" label={t('showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Card>
  );
}
