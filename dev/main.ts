import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {join} from 'node:path';
import type {Express} from 'express';
import {pino} from 'pino';
import type {Language} from '../domain/languages';
import {startUpkeep} from '../server/upkeep';
import {type SampleCooperative, sampleCooperative} from './sample/sampleCooperative';
import {loginSheet} from './server/loginSheet';
import {previewServer} from './server/previewServer';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 3000);

async function listen(server: Server): Promise<void> {
    try {
        await once(server.listen(port, host), 'listening');
    } catch (error) {
        const isBusy = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
        console.error(
            isBusy
                ? `Port ${port} is in use. Stop what is using it, or choose another: PORT=${port + 1} npm run dev`
                : `Cannot listen on ${host}:${port}. Check HOST and PORT.\n${error}`,
        );
        process.exit(1);
    }
}

/** Stops the chores of the cooperative that starting over replaces. */
let stopUpkeep: (() => void) | undefined;

async function newCooperative(language: Language): Promise<SampleCooperative> {
    const cooperative = await sampleCooperative(Date.now, language);
    stopUpkeep?.();
    stopUpkeep = startUpkeep(cooperative.context, pino());
    console.log(loginSheet(cooperative.activationCode));
    return cooperative;
}

async function previewWithPages(server: Server): Promise<Express> {
    const vite = await import('vite');
    const pages = await vite.createServer({
        configFile: join(__dirname, 'vite.config.mts'),
        clearScreen: false,
        // Hot reloading shares this port, so that several previews can run at once.
        server: {middlewareMode: true, ws: {server}},
    });
    const {app} = await previewServer(newCooperative);
    return app.use(pages.middlewares);
}

async function main(): Promise<void> {
    // The port is taken first, so that a busy one is the only thing reported. Early requests wait for the rest.
    const server = createServer();
    await listen(server);
    const starting = previewWithPages(server);
    server.on('request', (request, response) => starting.then(app => app(request, response)));
    await starting;

    console.log(`\nPreview: http://${host}:${port}\nAPI:     http://${host}:${port}/api\n\nCtrl-C stops everything.`);
}

main();
