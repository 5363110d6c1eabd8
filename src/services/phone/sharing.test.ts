import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {MINUTE} from '../../../domain/dates';
import {createSharing} from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.useFakeTimers();

const REPORT = {name: 'sobras-2026.pdf', base64: 'JVBERi0='};

function phone(os, leftOver = []) {
    const files = new Set(leftOver);
    const filesIn = folder => [...files].filter(file => file.startsWith(folder));
    jest.clearAllTimers();
    jest.replaceProperty(Platform, 'OS', os);
    Share.open = jest.fn();
    BlobUtil.fs = {
        dirs: {CacheDir: '/cache'},
        writeFile: async file => files.add(file),
        exists: async folder => filesIn(folder).length > 0,
        unlink: async folder => filesIn(folder).forEach(file => files.delete(file)),
    };
    return {sharing: createSharing(), files};
}

test.each([
    ['sobras-2026.pdf', 'sobras-2026.pdf'],
    ['Relatório 2026/27', 'Relatorio-2026-27.pdf'],
    ['../../report.PDF', 'report.pdf'],
    ['', 'Tulha.pdf'],
])('a PDF named "%s" is shared as %s', async (name, fileName) => {
    await phone('android').sharing.sharePdf({...REPORT, name});

    expect(Share.open.mock.lastCall[0].url).toBe(`file:///cache/shared-pdfs/${fileName}`);
});

test.each([
    ['sharePdf', REPORT],
    ['shareText', 'K7M4-Q9TD'],
])('closing the sheet of %s is not a failure', async (method, content) => {
    await phone('ios').sharing[method](content);

    expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test.each([
    {os: 'ios', minutes: 0, filesLeft: 0},
    {os: 'android', minutes: 1, filesLeft: 1},
    {os: 'android', minutes: 10, filesLeft: 0},
])('a PDF stays only while the receiving app may need it: %j', async ({os, minutes, filesLeft}) => {
    const {sharing, files} = phone(os);

    await sharing.sharePdf(REPORT);
    await jest.advanceTimersByTimeAsync(minutes * MINUTE);

    expect(files.size).toBe(filesLeft);
});

test('a sheet that fails leaves no PDF', async () => {
    const {sharing, files} = phone('ios');
    Share.open.mockRejectedValue(new Error('No sheet'));

    await expect(sharing.sharePdf(REPORT)).rejects.toThrow('No sheet');
    await jest.advanceTimersByTimeAsync(0);

    expect(files.size).toBe(0);
});

test('a PDF left by an earlier run is removed at launch', async () => {
    const {files} = phone('android', ['/cache/shared-pdfs/sobras-2025.pdf']);

    await jest.advanceTimersByTimeAsync(0);

    expect(files.size).toBe(0);
});
