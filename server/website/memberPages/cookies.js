import {secondsInDay, secondsInMinute} from 'date-fns/constants';
import {ATTEMPT_MINUTES} from '../../features/auth/index.js';
import {SESSION_IDLE_DAYS} from '../../features/sessions/index.js';

/** The `{name, options}` of every cookie that the website sets. */
export const describeCookies = ({PUBLIC_URL}) => {
  const secure = PUBLIC_URL.startsWith('https:');
  const describe = (name, maxAge) => ({
    // With this prefix, no neighbouring subdomain can plant one.
    name: `${secure ? '__Host-' : ''}sunup_${name}`,
    options: {path: '/', httpOnly: true, sameSite: 'lax', secure, maxAge},
  });
  return {
    session: describe('session', SESSION_IDLE_DAYS * secondsInDay),
    attempt: describe('sign_in', ATTEMPT_MINUTES * secondsInMinute),
    csrf: describe('csrf'),
  };
};
