import { registerRootComponent } from 'expo';
import { App } from './App';
import { host } from './src/device/host';
import { inputIsStored } from './src/store/kept';
import { fetchMissedLookups } from './src/store/missedLookups';

host.keepOffline();
host.followUpgrades(inputIsStored);
fetchMissedLookups();
registerRootComponent(App);
