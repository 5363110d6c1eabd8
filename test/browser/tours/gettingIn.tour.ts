import {HELENA, NEWCOMER, PASSWORD} from '../../../dev/sample/people';
import {MINUTE} from '../../../domain/dates';
import {tour} from '../support/tour';

tour('getting in', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name, exact: true}).click();

    await phone.openFirstTime();
    for (const card of [1, 2, 3, 4]) {
        await page.getByRole('img', {name: texts.common.stepOf(card, 4)}).waitFor();
        await stop(`onboarding-${card}`);
        await tap(texts.onboarding.next);
    }

    await page.getByLabel(texts.identity.labels.individual).fill('12345678900');
    await page.getByLabel(texts.signIn.password, {exact: true}).fill(PASSWORD);
    await stop('sign-in');

    await page.getByLabel(texts.identity.labels.individual).fill(HELENA.taxId);
    await tap(texts.signIn.continue);
    await page.getByRole('switch').click();
    await page.getByLabel(texts.secondFactor.code).fill('4829');
    await stop('second-factor');

    await page.getByLabel(texts.secondFactor.code).fill(server.nextCode(HELENA));
    await tap(texts.secondFactor.verify);
    await phone.text(texts.home.nextPickup).waitFor();
    server.advance(20 * MINUTE);
    await page.reload();
    await phone.text(texts.secondFactor.idleText).waitFor();
    await stop('unlock');
});

tour('activation', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name, exact: true}).click();
    const fill = (name, text) => page.getByRole('textbox', {name, exact: true}).fill(text);

    await phone.openAtSignIn();
    await tap(texts.signIn.activate);
    await fill(texts.identity.labels.individual, NEWCOMER.taxId);
    await fill(texts.activation.code, server.cooperative.activationCode);
    await fill(texts.activation.newPassword, PASSWORD);
    await stop('activation');

    await tap(texts.activation.submit);
    await fill(texts.signIn.password, PASSWORD);
    await stop('sign-in-activated');

    await tap(texts.signIn.continue);
    await phone.text(texts.enrolment.title).waitFor();
    await stop('enrolment');
});
