import NodeWebSocket from 'ws';
import {phone, system} from './phone';

const {fetch, setInterval, setTimeout} = global;
const {url: serverUrl} = global.sunupDemo;

const reachServer = (request, options) =>
  phone.isOnline
    ? fetch(request, options)
    : Promise.reject(new TypeError('Failed to fetch'));

const checkHost = url => {
  if (new URL(url).host !== new URL(serverUrl).host) {
    console.error(`Request to another host: ${url}`);
    throw new TypeError('Failed to fetch');
  }
};

/**
 * Gives one run of the app its timers and its network. Returns the function
 * that ends it as the system ends a process: nothing it began is heard of again.
 */
export const startRuntime = () => {
  const timers = [];
  const sockets = [];
  let isAlive = true;

  const tracked =
    schedule =>
    (...args) => {
      timers.push(schedule(...args));
      return timers.at(-1);
    };
  global.setTimeout = tracked(setTimeout);
  global.setInterval = tracked(setInterval);

  global.fetch = async (request, options) => {
    // axios sends a Request; the test's own calls give an address.
    if (!(request instanceof Request)) {
      return fetch(request, options);
    }
    checkHost(request.url);
    const call = `${request.method} ${request.url.replace(`${serverUrl}/api`, '')}`;
    phone.requests.push(call);
    try {
      return await phone.intercept(call, () => reachServer(request, options));
    } finally {
      await new Promise(resolve => isAlive && resolve());
    }
  };

  global.WebSocket = class extends NodeWebSocket {
    constructor(url) {
      checkHost(url);
      super(url);
      sockets.push(this);
      if (!phone.isOnline) {
        this.terminate();
      }
    }
  };
  system.on('network', ({isConnected}) => {
    if (!isConnected) {
      sockets.forEach(socket => socket.terminate());
    }
  });

  return () => {
    isAlive = false;
    timers.forEach(clearTimeout);
    system.removeAllListeners();
    for (const socket of sockets) {
      socket.removeAllListeners().on('error', () => {});
      socket.terminate();
    }
  };
};
