import closeWithGrace from 'close-with-grace';
import {Refusal} from '../server/platform/errors.js';
import {startDemo} from './startDemo.js';
import {TEST_LOGINS} from './testLogins.js';

const greeting = url => `
The Sunup demo is ready. Everything in it is made up.

  App      ${url}/app/
  Website  ${url}/
  API      ${url}/api/days/today

Any sign-in button offers these test logins:

${TEST_LOGINS.map(({name, note}) => `  ${name.padEnd(13)}${note}`).join('\n')}
`;

try {
  const demo = await startDemo(process.env, {
    report: step => console.log(`Making the sample: ${step}`),
  });
  closeWithGrace(async ({err}) => {
    if (err) {
      console.error(err);
    }
    await demo.close();
  });
  console.log(greeting(demo.url));
} catch (error) {
  console.error(
    error instanceof Refusal || error.syscall ? error.message : error,
  );
  process.exit(1);
}
