import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {copyDatabase} from '../database/copyDatabase';
import {readDatabasePath} from '../settings';
import {runCommand} from './runCommand';

runCommand(() => {
    const [target, ...extra] = parseArgs({allowPositionals: true}).positionals;
    if (!target || extra.length > 0) {
        throw new Error('Usage: npm run backup -- FILE');
    }
    copyDatabase(readDatabasePath(process.env), resolve(target));
    console.log(`Wrote ${resolve(target)}`);
});
