import {codeSchema} from './signIn';

test.each([
    ['012345', '012345'],
    ['123 456', '123456'],
])('the code "%s" is read as %s', (typed, code) => {
    expect(codeSchema.parse(typed)).toBe(code);
});

test.each(['12345', '1234567', '12345a', 123456])('%j is not a code', typed => {
    expect(codeSchema.safeParse(typed).success).toBe(false);
});
