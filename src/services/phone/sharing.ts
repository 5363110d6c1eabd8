import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {MINUTE} from '../../../domain/dates';
import type {Sharing} from '../services';

const MAX_NAME_LENGTH = 80;

/** Android's sheet answers as soon as an app is chosen, before that app has read the file. iOS's answers afterwards. */
const TIME_TO_READ_ON_ANDROID = 10 * MINUTE;

function safeFileName(name: string): string {
    const withoutAccents = name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
    const words = withoutAccents.replace(/\.pdf$/i, '').match(/[a-z0-9]+/gi) ?? ['Tulha'];
    return `${words.join('-').slice(0, MAX_NAME_LENGTH)}.pdf`;
}

export function createSharing(): Sharing {
    const folder = `${BlobUtil.fs.dirs.CacheDir}/shared-pdfs`;
    let pendingRemoval: ReturnType<typeof setTimeout> | undefined;

    async function removePdfs(): Promise<void> {
        if (await BlobUtil.fs.exists(folder)) {
            await BlobUtil.fs.unlink(folder);
        }
    }

    // The app may have been closed while a removal was pending.
    removePdfs();

    return {
        async shareText(message) {
            await Share.open({message, failOnCancel: false});
        },

        async sharePdf({name, base64}) {
            const path = `${folder}/${safeFileName(name)}`;
            clearTimeout(pendingRemoval);
            try {
                await BlobUtil.fs.writeFile(path, base64, 'base64');
                await Share.open({url: `file://${path}`, type: 'application/pdf', failOnCancel: false});
            } finally {
                pendingRemoval = setTimeout(removePdfs, Platform.OS === 'android' ? TIME_TO_READ_ON_ANDROID : 0);
            }
        },

        copyText: text => Clipboard.setString(text),
    };
}
