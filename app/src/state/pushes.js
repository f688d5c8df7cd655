import {live} from '../services/live';
import {notifier} from '../services/notifier';
import {pushService} from '../services/pushService';
import {
  createDeviceStore,
  createPersonalStore,
  whenRestored,
} from './keptStore';
import {personalKey, queryClient} from './queryClient';
import {currentMemberId, signedIn, signedOut} from './session';

const permission = createDeviceStore('pushPermission', {wasAsked: false});
const device = createPersonalStore('device', {token: null});

// Once for each session. After a failure, the next connection tries again.
const registerDevice = async () => {
  await whenRestored(device);
  if (currentMemberId() && !device.getState().token) {
    device.setState({token: await pushService.getToken().catch(() => null)});
  }
};

signedIn.listen(() => {
  device.setState({token: null});
  registerDevice();
  if (!permission.getState().wasAsked) {
    permission.setState({wasAsked: true});
    pushService.requestPermission();
  }
});

signedOut.listen(notifier.clear);

const receive = push => {
  queryClient.invalidateQueries({queryKey: personalKey('activity')});
  return notifier.show(push);
};

/** Shows pushes, and gives each tapped one's link to `openLink`, until stopped. */
export const watchPushes = openLink => {
  registerDevice();
  const stops = [
    live.on('connect', registerDevice),
    pushService.onMessage(receive),
    pushService.onOpen(openLink),
  ];
  return () => stops.forEach(stop => stop());
};
