import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {clientOf} from './client';

const PROJECT_ROOT = join(__dirname, '../..');

const cleanUps = [];

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) {
        await cleanUp();
    }
});

/** An empty folder and its settings, for running the server's programs as an operator does. It lasts for one test. */
export function newInstallation() {
    const folder = mkdtempSync(join(tmpdir(), 'tulha-'));
    cleanUps.push(() => rmSync(folder, {recursive: true}));
    const environment = {
        DATABASE_PATH: join(folder, 'tulha.sqlite'),
        SERVER_SECRET: 'a secret for one test installation',
        PORT: '0',
        LOG_LEVEL: 'info',
    };
    const nodeArguments = (program, args = []) => ['--import', 'tsx', `server/${program}.ts`, ...args];
    const options = () => ({cwd: PROJECT_ROOT, env: environment, encoding: 'utf8'});
    const run = (program, ...args) => spawnSync(process.execPath, nodeArguments(program, args), options());

    return {
        folder,
        environment,
        run,
        addStaffKey: (...args) =>
            run('commands/staffKey', 'add', ...args)
                .stdout.trim()
                .split('\n')
                .at(-1),
        async startServer() {
            const child = spawn(process.execPath, nodeArguments('main'), {
                ...options(),
                stdio: ['ignore', 'pipe', 'inherit'],
            });
            const exit = once(child, 'exit');
            async function stop(signal) {
                child.kill(signal);
                const [exitCode] = await exit;
                return exitCode;
            }
            cleanUps.push(() => stop('SIGKILL'));

            const log = createInterface({input: child.stdout});
            const nextLogLine = async () => JSON.parse((await once(log, 'line'))[0]);
            const {port} = (await nextLogLine()).address;
            const url = `http://127.0.0.1:${port}`;
            return {port, url, stop, nextLogLine, clientWith: bearer => clientOf(url, () => bearer)};
        },
    };
}
