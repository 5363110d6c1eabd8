// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {bundleProblems, inMegabytes} from './bundleProblems';

const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE = 'node_modules/react-native/cli.js';
const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_FOLDERS: Record<string, string> = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};
const HERMES = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`;

interface Autolinking {
    project: Record<string, object | null>;
    dependencies: Record<string, {name: string; platforms: Record<string, object | null>}>;
}

function run(program: string, ...options: string[]): string {
    return execFileSync(program, options, {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']});
}

function checkAutolinking(platform: string, {project, dependencies}: Autolinking): string[] {
    if (!project[platform]) {
        return [`Autolinking finds no ${platform} project.`];
    }
    return Object.values(dependencies)
        .filter(library => !library.platforms[platform])
        .map(library => `${library.name} is not linked on ${platform}.`);
}

function checkBundle(platform: string): string[] {
    const script = `out/${platform}.js`;
    const sourceMap = `out/${platform}.map`;
    const bytecode = `out/${platform}.hbc`;
    const input = ['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'];
    const output = ['--bundle-output', script, '--sourcemap-output', sourceMap];
    const metroOptions = process.argv.slice(2);

    run('node', REACT_NATIVE, 'bundle', ...input, ...output, ...metroOptions);
    // As in a store build, debug information goes to a source map and stays out of the bytecode.
    run(HERMES, '-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecode, script);

    const bytes = statSync(script).size;
    const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMap, 'utf8'));
    console.log(
        `${platform}: ${inMegabytes(bytes)} of JavaScript, ${inMegabytes(statSync(bytecode).size)} as Hermes bytecode`,
    );

    const problems = bundleProblems({bytes, sources: sources.map(source => path.relative('.', source))});
    return problems.map(problem => `The ${platform} bundle ${problem}.`);
}

mkdirSync('out', {recursive: true});
const autolinking: Autolinking = JSON.parse(run('node', REACT_NATIVE, 'config'));

for (const platform of PLATFORMS) {
    run('node', CODEGEN, '-p', '.', '-t', platform, '-o', `out/codegen-${platform}`);
    for (const problem of [...checkAutolinking(platform, autolinking), ...checkBundle(platform)]) {
        console.error(problem);
        process.exitCode = 1;
    }
}
