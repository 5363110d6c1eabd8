import {enrolmentCodeOf} from '../../../dev/sample/authenticator';
import {HELENA, PASSWORD} from '../../../dev/sample/people';
import {tour} from '../support/tour';

const NEW_PASSWORD = 'milho no alto da serra';

tour('profile', async ({page, phone, server, texts, stop}) => {
    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await phone.text(new RegExp(texts.common.version(''))).scrollIntoViewIfNeeded();
    await stop('my-area-end');

    await page.getByRole('button', {name: HELENA.name}).click();
    await stop('profile');

    await server.cooperative.member(HELENA).post('/update-requests', {changes: {phone: '(42) 95550-0111'}});
    await phone.pullToRefresh();
    await phone.text(/95550-0111/).waitFor();
    await stop('profile-with-pending-update');
});

tour('security', async ({page, phone, server, texts, stop}) => {
    const tap = (name: string) => page.getByRole('button', {name}).click();

    async function enterCode(code: string) {
        await page.getByRole('textbox', {name: texts.secondFactor.code}).fill(code);
        await tap(texts.secondFactor.verify);
    }

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await tap(texts.security.title);
    await stop('security');

    await tap(texts.passwordChange.title);
    await page.getByLabel(texts.passwordChange.currentPassword).fill(PASSWORD);
    await page.getByLabel(texts.activation.newPassword).fill(NEW_PASSWORD);
    await stop('security-password');

    await tap(texts.signIn.continue);
    await enterCode(server.nextCode(HELENA));
    await phone.text(texts.passwordChange.changed.hint).waitFor();
    await tap(texts.common.done);
    await tap(texts.factorReset.title);
    await page.getByLabel(texts.signIn.password, {exact: true}).fill(NEW_PASSWORD);
    await stop('security-reset-factor');

    await tap(texts.signIn.continue);
    await enterCode(server.nextCode(HELENA));
    await phone.text(texts.enrolment.title).waitFor();
    await stop('security-new-factor');

    await enterCode(String(enrolmentCodeOf(server.cooperative.context, HELENA)));
    await phone.text(texts.factorReset.changed.hint).waitFor();
    await stop('security-changed');
});
