import proxyAddr from '@fastify/proxy-addr';
import {normalizeIP} from '@fastify/rate-limit';
import {Server} from 'socket.io';
import {signedOut, toRefusal} from '../../platform/errors.js';
import {findViewer} from '../sessions/index.js';

const MAX_SOCKETS = 20_000;
const MAX_SOCKETS_PER_ADDRESS = 2500;
const MAX_MESSAGE_BYTES = 4096;

/** A Socket.IO server for guests and members, within limits on their number. */
export const acceptSockets = (httpServer, context) => {
  const {RATE_LIMIT_SCALE, TRUSTED_PROXIES} = context.settings;
  const isProxy = proxyAddr.compile(TRUSTED_PROXIES);
  const openByAddress = new Map();

  const count = (address, by) => {
    const open = (openByAddress.get(address) ?? 0) + by;
    if (open > 0) {
      openByAddress.set(address, open);
    } else {
      openByAddress.delete(address);
    }
    return open;
  };

  const allowRequest = (request, answer) => {
    const address = normalizeIP(proxyAddr(request, isProxy) ?? '');
    request.socket.once('close', () => count(address, -1));
    const isAllowed =
      count(address, 1) <= MAX_SOCKETS_PER_ADDRESS * RATE_LIMIT_SCALE &&
      io.engine.clientsCount < MAX_SOCKETS;
    answer(isAllowed ? null : 'Too many live connections.', isAllowed);
  };

  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    allowRequest,
  });

  const identify = async socket => {
    const {token} = socket.handshake.auth;
    if (token) {
      const viewer =
        typeof token === 'string' && (await findViewer(context, token));
      if (!viewer) {
        throw signedOut();
      }
      socket.data.viewer = viewer;
    }
  };

  io.use((socket, next) =>
    identify(socket).then(next, error => {
      const {code, message} = toRefusal(error);
      next(Object.assign(new Error(message), {data: {code}}));
    }),
  );

  io.on('connection', socket => {
    const {viewer} = socket.data;
    if (viewer) {
      socket.join([`member:${viewer.memberId}`, `session:${viewer.sessionId}`]);
    }
  });

  return io;
};
