// Expo's modules replace fetch with one that needs streams, which Hermes lacks.
import 'expo/virtual/streams';
import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {collectPushesInBackground} from './src/services/backgroundPushes';

AppRegistry.registerComponent(name, () => App);
collectPushesInBackground();
