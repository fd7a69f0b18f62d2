import { mustUseTwoFactor } from '@incident/core/rules/members';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { useMe, useOrganisation } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { TwoFactorSheet, type Purpose } from './TwoFactorSheet';

export function TwoFactorCard() {
  const t = useText('twoFactor');
  const me = useMe();
  const isRequired = mustUseTwoFactor(me, useOrganisation());
  const [purpose, setPurpose] = useState<Purpose>();
  return (
    <Card title={t('title')}>
      {me.twoFactor ? <Notice tone="success" text={t('isOn')} /> : <AppText>{t('purpose')}</AppText>}
      {me.awaitsTwoFactor && <Notice tone="warning" text={t('awaitedEffect')} />}
      <PillButton
        variant={me.awaitsTwoFactor ? 'primary' : 'secondary'}
        label={t(me.twoFactor ? 'replace' : 'setUp')}
        onPress={() => setPurpose('setUp')}
      />
      {me.twoFactor && !isRequired && (
        <PillButton variant="dangerText" label={t('turnOff')} onPress={() => setPurpose('turnOff')} />
      )}
      {purpose && <TwoFactorSheet purpose={purpose} onClose={() => setPurpose(undefined)} />}
    </Card>
  );
}
