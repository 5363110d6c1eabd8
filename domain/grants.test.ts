import {areSameTerms, shortName} from './grants';

test.each([
    ['Otto Kruger', 'Otto K.'],
    ['João Batista dos Prestes', 'João P.'],
    [' Ana   ávila ', 'Ana Á.'],
    ['Agropecuária', 'Agropecuária'],
])('the short name of "%s" is "%s"', (name, expected) => {
    expect(shortName(name)).toBe(expected);
});

describe('terms', () => {
    const terms = {relation: 'family', functions: ['harvest_loads', 'statement']};

    test('are the same with their functions in another order', () => {
        expect(areSameTerms(terms, {...terms, functions: ['statement', 'harvest_loads']})).toBe(true);
    });

    test('differ with one function less', () => {
        expect(areSameTerms(terms, {...terms, functions: ['statement']})).toBe(false);
    });

    test('differ with another relation', () => {
        expect(areSameTerms(terms, {...terms, relation: 'delegate'})).toBe(false);
    });
});
