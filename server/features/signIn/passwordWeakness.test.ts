import {passwordWeakness} from './passwordWeakness';

const TAX_ID = '52998224725';

test.each(['password1', 'FLAMENGO', '00000000', 'aaaaaaaa', '12341234', '87654321', 'abcdefghij'])(
    '"%s" is common',
    password => {
        expect(passwordWeakness(password, TAX_ID)).toBe('passwordCommon');
    },
);

test.each(['minhaTULHA!', 'cpf52998224725', 'cpf 529.982.247-25'])('"%s" is personal', password => {
    expect(passwordWeakness(password, TAX_ID)).toBe('passwordPersonal');
});

test('a company number is found in either case', () => {
    expect(passwordWeakness('12.abc.345/01de-35', '12ABC34501DE35')).toBe('passwordPersonal');
});

test('a phrase of common words is accepted', () => {
    expect(passwordWeakness('chuva boa em janeiro', TAX_ID)).toBeNull();
});
