import closeWithGrace from 'close-with-grace';
import {Command} from 'commander';
import {startServer} from '../app.js';
import {openContext} from '../context.js';
import {scheduleDailyBackups} from '../features/maintenance/index.js';
import {readSettings} from '../platform/settings.js';

export const serveCommand = new Command('serve')
  .description('serve the website, the API and the browser app')
  .action(async () => {
    const context = await openContext({settings: readSettings(process.env)});
    const app = await startServer(context);
    const {log, settings} = context;
    // No command can open the embedded database while this server has it.
    if (!settings.DATABASE_URL) {
      scheduleDailyBackups(context);
    }
    closeWithGrace({logger: log}, async ({err, signal}) => {
      log[err ? 'error' : 'info']({err, signal}, 'Stopping');
      await app.close();
    });
    log.info(`Sunup is at ${settings.PUBLIC_URL}`);
  });
