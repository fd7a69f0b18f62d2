import { posterPath } from '@incident/core/posters/protocol';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmHost, withdrawQuestion } from '../components/kit/confirm';
import { installServiceWorker } from '../device/serviceWorker';
import { useAddress } from './address';
import { ReceiptPage } from './ReceiptPage';
import { ReportPage } from './ReportPage';
import { keepDelivering } from './reports';

/** A browser keeps this page clear of notches by itself. */
const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

function GuestApp() {
  const { token, receipt } = useAddress();
  useEffect(() => withdrawQuestion, [token, receipt]);
  return (
    <SafeAreaInsetsContext value={noInsets}>
      {token === undefined ? <ReceiptPage key={receipt} receipt={receipt} /> : <ReportPage token={token} />}
      <ConfirmHost />
    </SafeAreaInsetsContext>
  );
}

document.getElementById('not-loaded')?.remove();
AppRegistry.registerComponent('guest', () => GuestApp);
AppRegistry.runApplication('guest', { rootTag: document.getElementById('root') });
keepDelivering();
installServiceWorker(posterPath('sw.js'), () => {});
