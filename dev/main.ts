import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {join} from 'node:path';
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

async function main(): Promise<void> {
    const preview = await previewServer();
    const server = createServer(preview.app);
    await listen(server);

    const vite = await import('vite');
    const pages = await vite.createServer({
        configFile: join(__dirname, 'vite.config.mts'),
        server: {middlewareMode: true, ws: {server}},
    });
    preview.app.use(pages.middlewares);
    console.log(`Tulha is at http://${host}:${port}/app.html`);
}

main();
