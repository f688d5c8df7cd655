import {withContext} from '../../../server/cli/withContext.js';
import {importArchive} from '../../../server/features/archive/index.js';

// An import that is killed once it has written its first batch.
await withContext(context =>
  importArchive(context, process.argv[2], {
    onProgress: () => process.kill(process.pid, 'SIGKILL'),
  }),
);
