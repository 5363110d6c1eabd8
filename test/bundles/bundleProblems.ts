import path from 'node:path';

const MEGABYTE = 1_000_000;
const MAX_BYTES = 6.5 * MEGABYTE;
const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench', 'server'];

interface Bundle {
    bytes: number;
    /** The files that the source map names, relative to the project's root. */
    sources: string[];
}

export function inMegabytes(bytes: number): string {
    return `${(bytes / MEGABYTE).toFixed(2)} MB`;
}

export function bundleProblems({bytes, sources}: Bundle): string[] {
    const problems = sources
        .filter(source => UNSHIPPED_FOLDERS.some(folder => source.startsWith(folder + path.sep)))
        .map(source => `holds ${source}`);
    if (!sources.includes('index.js')) {
        problems.push('has a source map that does not name index.js, so its contents cannot be checked');
    }
    if (bytes > MAX_BYTES) {
        problems.push(`is over ${inMegabytes(MAX_BYTES)}`);
    }
    return problems;
}
