import {onlineManager} from '@tanstack/react-query';
import {create} from 'zustand';
import {serverAnswered, serverUnreachable} from '../services/api';
import {healthService} from '../services/healthService';
import {live} from '../services/live';
import {watchNetwork} from '../services/network';

const PROBE_INTERVAL = 5000;

const useConnectivity = create(() => ({isOffline: false}));

/** True with no network, and with a server that can't be reached. */
export const isOffline = () => useConnectivity.getState().isOffline;

export const useIsOffline = () => useConnectivity(state => state.isOffline);

/** Tries the server. Like any request, it tells the app whether it is online. */
export const probeServer = () => healthService.check().catch(() => {});

const setOffline = offline => {
  if (offline !== isOffline()) {
    useConnectivity.setState({isOffline: offline});
    onlineManager.setOnline(!offline);
    if (!offline) {
      live.connect();
    }
  }
};

export const watchConnectivity = () => {
  let hasNetwork = true;
  // React Query would otherwise believe the browser's own events.
  onlineManager.setEventListener(() => {});

  const probeIfOffline = () => hasNetwork && isOffline() && probeServer();
  const timer = setInterval(probeIfOffline, PROBE_INTERVAL);

  const stops = [
    () => clearInterval(timer),
    serverAnswered.listen(() => setOffline(false)),
    serverUnreachable.listen(() => setOffline(true)),
    live.on('connect_error', () => isOffline() || probeServer()),
    watchNetwork(isConnected => {
      hasNetwork = isConnected;
      if (hasNetwork) {
        probeIfOffline();
      } else {
        setOffline(true);
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
};
