import { registerRootComponent } from 'expo';
import { App } from './App';
import { fetchMissedLookups } from './src/store/missedLookups';

fetchMissedLookups();
registerRootComponent(App);
