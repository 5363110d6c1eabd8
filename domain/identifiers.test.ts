import {isValidIdentifier, maskIdentifier, normalizeIdentifier} from './identifiers';

test.each([
    ['individual', '52998224725'],
    ['individual', ' 529.982.247-25 '],
    ['company', '11.222.333/0001-81'],
    ['company', '12.ABC.345/01DE-35'],
    ['company', '12abc34501de35'],
    ['registration', '1'],
    ['registration', '1234567890'],
])('the %s "%s" is valid', (type, typed) => {
    expect(isValidIdentifier(type, typed)).toBe(true);
});

test.each([
    ['individual', '529.982.247-26'],
    ['individual', '111.111.111-11'],
    ['individual', '5299822472'],
    ['individual', '52998224725x'],
    ['individual', '11.222.333/0001-81'],
    ['company', '11.222.333/0001-82'],
    ['company', '12.ABC.345/01DE-36'],
    ['company', '00.000.000/0000-00'],
    ['company', '529.982.247-25'],
    ['registration', ''],
    ['registration', '12a'],
    ['registration', '12345678901'],
])('the %s "%s" is not valid', (type, typed) => {
    expect(isValidIdentifier(type, typed)).toBe(false);
});

test.each([
    ['registration', '00123', '123'],
    ['registration', '000', '0'],
    ['individual', '012.345.678-90', '01234567890'],
    ['company', '12.abc.345/01de-35', '12ABC34501DE35'],
])('the %s "%s" is stored as %s', (type, typed, stored) => {
    expect(normalizeIdentifier(type, typed)).toBe(stored);
});

test.each([
    ['individual', '529.', '529'],
    ['individual', '5299', '529.9'],
    ['individual', 'CPF 529982247259', '529.982.247-25'],
    ['company', '12abc34501de35', '12.ABC.345/01DE-35'],
    ['registration', '12.345', '12345'],
])('the %s "%s" is masked as %s', (type, typed, masked) => {
    expect(maskIdentifier(type, typed)).toBe(masked);
});
