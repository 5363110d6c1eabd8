import {changedContacts, namesOfChanges, typedUpdateRequestSchema} from './updateRequests';

const ON_FILE = {phone: '4232321000', email: 'helena@example.com', address: 'Linha Pinheiral, km 12'};

test('the same contacts with other punctuation or spacing are no change', () => {
    const typed = {phone: '+55 (42) 3232-1000', email: 'helena@example.com ', address: 'Linha Pinheiral,\nkm 12'};

    expect(changedContacts(ON_FILE, typed)).toEqual({});
});

test('a malformed or empty contact on file does not hold up a change to another', () => {
    const onFile = {...ON_FILE, phone: '3232-1000 (vizinho)', email: ''};

    const request = typedUpdateRequestSchema(onFile).parse({changes: {...onFile, address: 'Rua Nova, 1'}});

    expect(request).toEqual({changes: {address: 'Rua Nova, 1'}});
});

test.each([
    [{email: 'a'}, 'e-mail'],
    [{address: 'a', phone: 'b'}, 'phone and address'],
    [ON_FILE, 'phone, e-mail and address'],
])('the changes %j are named in a phrase', (changes, phrase) => {
    expect(namesOfChanges(changes, 'en')).toBe(phrase);
});
