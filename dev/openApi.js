import {writeFile} from 'node:fs/promises';
import {describeApi, OPEN_API_FILE} from './describeApi.js';

await writeFile(OPEN_API_FILE, await describeApi());
