import {randomBytes} from 'node:crypto';
import {LRUCache} from 'lru-cache';

/** Random text with the characters that trip up careless encoding. */
export const newSecret = () => `4/${randomBytes(18).toString('hex')}-_`;

/** Codes or tokens, each standing for a value for some seconds. */
export const createTickets = seconds => {
  const values = new LRUCache({max: 10_000, ttl: seconds * 1000});
  return {
    issue: value => {
      const ticket = newSecret();
      values.set(ticket, value);
      return ticket;
    },
    read: ticket => values.get(ticket),
    spend: ticket => {
      const value = values.get(ticket);
      values.delete(ticket);
      return value;
    },
  };
};
