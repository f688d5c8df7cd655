import pino from 'pino';

// Database and HTTP errors carry rows, headers and addresses in other fields.
const describeError = error => ({
  code: error.code,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

/** JSON lines that name a request by its route, never by its address. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
        res: ({statusCode}) => ({statusCode}),
      },
    },
    destination,
  );
