import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {format, resolveConfig} from 'prettier';
import {openApiDocument} from '../openapi/document';
import {runCommand} from './runCommand';

runCommand(async () => {
    const filepath = join(__dirname, '../../docs/openapi.json');
    const style = await resolveConfig(filepath);
    writeFileSync(filepath, await format(JSON.stringify(openApiDocument()), {...style, filepath}));
    console.log(`Wrote ${filepath}`);
});
