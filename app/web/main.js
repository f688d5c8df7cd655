import {AppRegistry} from 'react-native';
import {BROWSER_BASE} from '../../domain/appLinks.js';
import App from '../App';
import {name} from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

// The worker fetches the whole build, so it waits for the first screen's files.
window.addEventListener('load', () =>
  navigator.serviceWorker?.register(`${BROWSER_BASE}/worker.js`),
);
