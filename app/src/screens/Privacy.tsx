import { useState } from 'react';
import { PersonPage } from '../components/Privacy/PersonPage';
import { PersonSearch } from '../components/Privacy/PersonSearch';
import { RetentionCard } from '../components/Privacy/RetentionCard';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';

export function Privacy() {
  const t = useText('privacy');
  // Neither kept nor in the address: a name that is being erased must leave no new trace on the device.
  const [name, setName] = useState<string>();
  if (name) return <PersonPage name={name} onBack={() => setName(undefined)} />;
  return (
    <Screen title={t('title')} width="narrow">
      <PersonSearch onChoose={setName} />
      <RetentionCard />
    </Screen>
  );
}
