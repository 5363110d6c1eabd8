import {TextDecoder} from 'node:util';
import type {Request} from 'express';
import {Refusal} from '../../http/errors';
import {refuseTooManyLines} from './limits';
import {unreadableFile} from './problems';

/** The first bytes of a zip archive, which .xlsx and .ods files are, and of an .xls file. */
const SPREADSHEET_SIGNATURES = [Buffer.from('504b0304', 'hex'), Buffer.from('d0cf11e0', 'hex')];

/** The request's body as text, with `\n` between its lines. */
export function fileText(request: Request): string {
    const bytes: Buffer = request.body ?? Buffer.alloc(0);
    if (SPREADSHEET_SIGNATURES.some(signature => signature.equals(bytes.subarray(0, signature.length)))) {
        throw unreadableFile('This is a spreadsheet or an archive, not text. Save it as CSV and send that.');
    }

    const charset = request.get('Content-Type')?.match(/charset="?([^";\s]+)/i)?.[1] ?? 'utf-8';
    const text = decode(bytes, charset);
    refuseTooManyLines(text);
    // Files joined end to end have byte-order marks past their start.
    return text.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n').trimEnd();
}

function decode(bytes: Buffer, charset: string): string {
    const decoder = strictDecoder(charset);
    if (bytes.includes(0) && !decoder.encoding.startsWith('utf-16')) {
        throw unreadableFile(
            'The file is in UTF-16, or holds a NUL byte. Save it as CSV in UTF-8, or add charset=utf-16 to Content-Type.',
        );
    }
    try {
        // Unless it streams, Node 20 reads windows-1252 as Latin-1, which ruins dashes and curly quotes.
        // Streaming takes several times the file's size in memory, so UTF-8 is read whole.
        return decoder.decode(bytes, {stream: decoder.encoding !== 'utf-8'}) + decoder.decode();
    } catch {
        throw unreadableFile(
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
