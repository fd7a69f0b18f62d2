import { registerRootComponent } from 'expo';
import { App } from './App';
import { host } from './src/device/host';
import { inputIsStored } from './src/store/kept';
import { fetchMissedLookups } from './src/store/missedLookups';
import { photosSettled } from './src/store/photos';

host.keepOffline();
host.followUpgrades(() => photosSettled().then(inputIsStored));
fetchMissedLookups();
registerRootComponent(App);
