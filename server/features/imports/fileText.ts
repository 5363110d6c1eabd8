import {TextDecoder} from 'node:util';
import type {Request} from 'express';
import {Refusal} from '../../http/errors';
import {unreadableFile} from './problems';

const SPREADSHEET = 'This is a spreadsheet or an archive, not text. Save it as CSV and send that.';
const UTF_16 = 'The file is in UTF-16. Save it as UTF-8, or send it with Content-Type: text/csv; charset=utf-16.';

/** How the files that offices send by mistake begin, in hexadecimal. */
const SIGNATURES = [
    {start: '504b0304', cause: SPREADSHEET},
    {start: 'd0cf11e0', cause: SPREADSHEET},
    {start: 'fffe', cause: UTF_16},
    {start: 'feff', cause: UTF_16},
];

/** The request's body as text, with every line ending in `\n`. */
export function fileText(request: Request): string {
    const bytes: Buffer = request.body ?? Buffer.alloc(0);
    const charset = request.get('Content-Type')?.match(/charset="?([^";\s]+)/i)?.[1] ?? 'utf-8';
    const decoder = strictDecoder(charset);
    try {
        return decoder.decode(bytes).replace(/\r\n?/g, '\n');
    } catch {
        const signature = SIGNATURES.find(({start}) => bytes.toString('hex', 0, start.length / 2) === start);
        throw unreadableFile(
            signature?.cause ??
                `The file is not in ${decoder.encoding}. Send it with Content-Type: text/csv; charset=windows-1252.`,
        );
    }
}

function strictDecoder(charset: string): TextDecoder {
    try {
        return new TextDecoder(charset, {fatal: true});
    } catch {
        throw new Refusal('badRequest', {message: 'Content-Type names an unknown charset. Use utf-8 or windows-1252.'});
    }
}
