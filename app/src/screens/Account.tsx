import { DeleteCard } from '../components/Account/DeleteCard';
import { NameCard } from '../components/Account/NameCard';
import { PasswordCard } from '../components/Account/PasswordCard';
import { TwoFactorCard } from '../components/Account/TwoFactorCard';
import { Screen } from '../components/shared/Screen';
import { useText } from '../i18n/useText';

export function Account() {
  const t = useText('myAccount');
  return (
    <Screen title={t('title')} width="narrow">
      <NameCard />
      <TwoFactorCard />
      <PasswordCard />
      <DeleteCard />
    </Screen>
  );
}
