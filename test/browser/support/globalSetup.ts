import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {findChromium} from './chromium';

const PROJECT = join(__dirname, '../../..');

/** Builds the preview once for the whole run, and answers with the clean-up. */
export default async function globalSetup(): Promise<() => Promise<void>> {
    if (!findChromium()) {
        console.error('The browser tests need Chromium. Put `chromium` on PATH, or set CHROMIUM_PATH to the program.');
        process.exit(1);
    }

    const outDir = join(PROJECT, `out/preview-${process.pid}`);
    process.env.BUILT_PREVIEW = outDir;
    // React keeps its warnings, and each of them fails a test.
    process.env.NODE_ENV = 'development';

    const vite = await import('vite');
    await vite.build({
        configFile: join(PROJECT, 'dev/vite.config.mts'),
        mode: 'development',
        logLevel: 'error',
        build: {outDir},
    });
    return () => rm(outDir, {recursive: true});
}
