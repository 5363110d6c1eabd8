import {readPhone} from './phones';

test.each([
    '42999123456',
    '(42) 99912-3456',
    '42 9 9912 3456',
    '042 99912-3456',
    '+55 42 99912-3456',
    '+55 (042) 99912.3456',
    '5542999123456',
    '0055 42 99912 3456',
])('%s is the same mobile number', typed => {
    expect(readPhone(typed)).toBe('(42) 99912-3456');
});

test('the unseen marks around a number copied from the contacts are ignored', () => {
    expect(readPhone('\u202a+55\u00a042\u00a099912\u20113456\u202c')).toBe('(42) 99912-3456');
});

test.each([
    ['55 99912-3456', '(55) 99912-3456'],
    ['55 3232-1000', '(55) 3232-1000'],
    ['+55 55 99912-3456', '(55) 99912-3456'],
    ['555532321000', '(55) 3232-1000'],
])('%s keeps its area code 55', (typed, phone) => {
    expect(readPhone(typed)).toBe(phone);
});

test.each([
    ['no area code', '99912-3456'],
    ['a country code and no area code', '+55 99912-3456'],
    ['an area code that does not exist', '(20) 99912-3456'],
    ['a digit too many', '(42) 99912-34567'],
    ['a mobile’s ninth digit missing', '(42) 9912-3456'],
    ['another country’s code', '+51 987 654 321'],
    ['letters', '42 99912-3456 Otto'],
])('a number with %s is refused', (_fault, typed) => {
    expect(readPhone(typed)).toBeNull();
});
