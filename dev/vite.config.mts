import {join} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const inProject = (path: string): string => join(import.meta.dirname, '..', path);

/** `.web.js` comes first, so that libraries load their own web builds. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
    root: inProject('dev'),
    cacheDir: inProject('out/vite'),
    appType: 'mpa',
    plugins: [react()],
    define: {global: 'globalThis', __DEV__: 'true'},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
    server: {
        warmup: {clientFiles: ['./app.tsx', './panel/main.tsx']},
        // The project's root may hold a real database, and HOST can open this server to the network.
        fs: {allow: ['assets', 'dev', 'domain', 'node_modules', 'src', 'package.json'].map(inProject)},
    },
    build: {
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: {input: ['dev/app.html', 'dev/index.html'].map(inProject)},
    },
});
