import {fireEventAsync, screen} from '@testing-library/react-native';
import {phone} from './phone';

export {launchApp, quitApp} from './appProcess';
export {phone};

/** The demo server, emptied before each test. */
export const demo = global.sunupDemo;

/** Waits for the control with this name, and presses it. */
export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, {name}));

/** Signs in from the Me tab, and stays there. */
export const signIn = async login => {
  phone.login = login;
  await press(/^Me\b/, 'tab');
  await press('Continue with Google');
  await screen.findByRole('button', {name: 'Settings'});
};
