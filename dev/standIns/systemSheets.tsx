import type {Dialogs, Links, Sharing} from '../../src/services/services';
import {showSheet} from './Sheet';
import {SYSTEM_TEXTS} from './systemTexts';

const closeButton = <button className="tinted-button">{SYSTEM_TEXTS.close}</button>;

async function showText(title: string, text: string): Promise<void> {
    await showSheet({role: 'dialog', title, children: <blockquote>{text}</blockquote>, buttons: closeButton});
}

function openPdf(base64: string): void {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    window.open(URL.createObjectURL(new Blob([bytes], {type: 'application/pdf'})));
}

export const dialogs: Dialogs = {
    async confirm({title, message, confirmLabel, cancelLabel}) {
        const buttons = (
            <>
                <button className="tinted-button">{cancelLabel}</button>
                <button className="tinted-button destructive" value="confirm">
                    {confirmLabel}
                </button>
            </>
        );
        return (await showSheet({role: 'alertdialog', title, children: <p>{message}</p>, buttons})) === 'confirm';
    },
};

export const sharing: Sharing = {
    shareText: text => showText(SYSTEM_TEXTS.share, text),
    async sharePdf({name, base64}) {
        const buttons = (
            <>
                {closeButton}
                <button className="tinted-button" type="button" onClick={() => openPdf(base64)}>
                    {SYSTEM_TEXTS.openPdf}
                </button>
            </>
        );
        await showSheet({
            role: 'dialog',
            title: SYSTEM_TEXTS.share,
            children: <blockquote>{name}</blockquote>,
            buttons,
        });
    },
    copyText(text) {
        navigator.clipboard.writeText(text);
    },
};

/** A phone answers as soon as the other app opens, so these do not wait for the sheet to close. */
export const links: Links = {
    async open(url) {
        showText(SYSTEM_TEXTS.opensAnotherApp, url);
        return true;
    },
    async openDirections({name, latitude, longitude}) {
        showText(SYSTEM_TEXTS.opensMaps, `${name}\n${latitude}, ${longitude}`);
        return true;
    },
};
