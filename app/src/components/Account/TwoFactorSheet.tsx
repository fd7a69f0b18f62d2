import { proofSchema, type RecoveryCodes, type TwoFactorSetup } from '@incident/core/accounts/twoFactor';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { syncNow } from '../../store/sync';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { QrCode } from '../Invite/QrCode';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { CodeField } from './CodeField';
import { Secrets } from './Secrets';

export type Purpose = 'setUp' | 'turnOff';

const inFours = (key: string) => key.match(/.{1,4}/g) ?? [];

/** The steps share one sheet, as iOS opens none while one closes. */
export function TwoFactorSheet({ purpose, onClose }: { purpose: Purpose; onClose: () => void }) {
  const t = useText('twoFactor');
  const account = useText('account');
  const { twoFactor } = useMe();
  const [password, setPassword] = useState('');
  const [code, setCode] = useState('');
  const [setup, setSetup] = useState<TwoFactorSetup>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const { run, busy, errorFor, errorBesides } = useAttempt();

  const prove = () =>
    run(async () => {
      const proof = parseOrRefuse(proofSchema, { password, code });
      if (purpose === 'turnOff') {
        await api.post('/me/two-factor/off', proof);
        await syncNow();
        return onClose();
      }
      setSetup((await api.post<TwoFactorSetup>('/me/two-factor', proof)).data);
      setCode('');
    });

  const turnOn = () =>
    run(async () => {
      setRecoveryCodes(
        (await api.post<RecoveryCodes>('/me/two-factor/confirm', { code })).data.recoveryCodes,
      );
      void syncNow();
    });

  if (recoveryCodes) {
    const askFirst = async () => {
      if (await confirm({ title: t('saveCodes'), text: t('codesPurpose'), confirmLabel: t('saved') }))
        onClose();
    };
    return (
      <Sheet
        sticky
        title={t('saveCodes')}
        onClose={askFirst}
        footer={<PillButton label={t('saved')} onPress={onClose} />}
      >
        <AppText>{t('codesPurpose')}</AppText>
        <Secrets testID="recovery-codes" text={recoveryCodes.join('\n')} copyLabel={t('copyCodes')} />
      </Sheet>
    );
  }

  const otherError = errorBesides('password', 'code');
  const submit = setup ? turnOn : prove;
  const label = t(setup ? 'turnOn' : purpose === 'turnOff' ? 'turnOff' : 'carryOn');
  const codeInput = { value: code, onChangeText: setCode, error: errorFor('code'), onSubmitEditing: submit };
  const footer = (
    <>
      {/* Below the QR code it would be out of sight on a small phone. */}
      {setup && <CodeField {...codeInput} />}
      {otherError && <Notice tone="danger" text={otherError} />}
      <PillButton label={label} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title={t('title')} {...{ footer, onClose }}>
      {setup ? (
        <Stack align="center" gap="xs">
          <AppText align="center">{t('scan')}</AppText>
          <QrCode text={setup.uri} label={t('qr')} />
          <Secrets
            testID="authenticator-key"
            text={inFours(setup.key).join(' ')}
            copied={setup.key}
            copyLabel={t('copyKey')}
          />
        </Stack>
      ) : (
        <>
          <AppText>{purpose === 'setUp' ? `${t('proveIt')} ${t('othersEnd')}` : t('proveIt')}</AppText>
          <TextField
            secret
            autoFocus
            label={account('password')}
            value={password}
            onChangeText={setPassword}
            error={errorFor('password')}
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
          {(twoFactor || !!codeInput.error) && <CodeField orRecovery {...codeInput} />}
        </>
      )}
    </Sheet>
  );
}
