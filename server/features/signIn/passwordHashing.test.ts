import {hashPassword, matchesHash} from './passwordHashing';

test('a password is hashed with Argon2id at 19 MiB and two passes', async () => {
    expect(await hashPassword('chuva boa')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an accent matches whether the keyboard sends one character or two', async () => {
    const hash = await hashPassword('plantação'.normalize('NFD'));

    expect(await matchesHash('plantação'.normalize('NFC'), hash)).toBe(true);
});

test.each(['Chuva boa', 'chuva boa '])('case and spaces count: "%s" is another password', async typed => {
    const hash = await hashPassword('chuva boa');

    expect(await matchesHash(typed, hash)).toBe(false);
});
