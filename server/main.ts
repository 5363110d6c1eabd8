import {pino} from 'pino';
import {runCommand} from './commands/runCommand';
import {createServer} from './createServer';
import {openDatabase} from './database/openDatabase';
import {listen, stopListening} from './listen';
import {readSettings} from './settings';
import {startUpkeep} from './upkeep';

/** The listeners stay, since under npm one Ctrl-C arrives twice and the second would end the process at once. */
function nextStopSignal(): Promise<NodeJS.Signals> {
    return new Promise(resolve => {
        process.on('SIGTERM', resolve);
        process.on('SIGINT', resolve);
    });
}

runCommand(async () => {
    const stopSignal = nextStopSignal();
    const settings = readSettings(process.env);
    const log = pino({level: settings.LOG_LEVEL});
    const context = {db: openDatabase(settings.DATABASE_PATH), clock: Date.now, settings};
    const server = await listen(createServer(context, log), settings);
    const stopUpkeep = startUpkeep(context, log);
    log.info({address: server.address()}, 'listening');

    log.info({signal: await stopSignal}, 'stopping');
    await stopListening(server);
    stopUpkeep();
    context.db.close();
    log.info('stopped');
});
