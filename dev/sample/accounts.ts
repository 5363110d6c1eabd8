import {z} from 'zod';
import {secondFactors} from '../../server/features/secondFactor/secondFactors';
import {accountQueries} from '../../server/features/signIn/queries';
import type {Cooperative} from './cooperative';
import {PASSWORD, type Person, type TestLogin} from './people';
import {memberIdOf} from './sessions';

const issuedCodeSchema = z.object({items: z.tuple([z.object({activationCode: z.string()})])});

export async function issueActivationCode({office}: Cooperative, {registration}: Person): Promise<string> {
    const reply = await office.post('/admin/activation-codes', {registrations: [registration]});
    return issuedCodeSchema.parse(reply).items[0].activationCode;
}

export async function activate(cooperative: Cooperative, login: TestLogin): Promise<void> {
    const {anonymous, context, language} = cooperative;
    await anonymous.post('/auth/activate', {
        identifierType: 'registration',
        identifier: login.registration,
        activationCode: await issueActivationCode(cooperative, login),
        password: PASSWORD,
    });

    // Enrolling by the route picks a random secret. A fixed one goes into an authenticator app only once.
    const memberId = memberIdOf(context, login);
    secondFactors(context).save(memberId, login.totpSecret);
    accountQueries(context).setLanguage(memberId, language);
}
