import {BackHandler} from 'react-native';

// react-native-modal listens for Android's back button on every platform, and
// react-native-web answers that with a console error.
BackHandler.addEventListener = () => ({remove: () => {}});

export {default} from 'react-native-modal';
