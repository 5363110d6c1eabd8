import {newPhone} from '../../../test/app/phone';
import {type, visible} from '../../../test/app/user';
import {TEXTS} from '../../locales/texts';
import {CATALOG} from '../../navigation/catalog';

const ALL_TITLES = CATALOG.flatMap(({wording}) => [wording(TEXTS.en).title, wording(TEXTS.pt).title]);

/** Gives a function that types into Home's search, and answers with the titles found, best first. */
async function searchIn(language) {
    const phone = await newPhone({languageTag: language});
    await phone.launchSignedIn();
    return async typed => {
        await type(TEXTS[language].home.search, typed);
        const rows = visible().getAllByRole('button');
        return rows.flatMap(row => ALL_TITLES.find(title => row.findAllByProps({children: title}).length > 0) ?? []);
    };
}

test.each(['en', 'pt'])('in %s, each function comes first when searched by its name', async language => {
    const search = await searchIn(language);
    const titles = CATALOG.map(({wording}) => wording(TEXTS[language]).title);

    const firstResults = [];
    for (const title of titles) {
        firstResults.push((await search(title))[0]);
    }

    expect(firstResults).toEqual(titles);
});

test.each([
    ['pt', 'diesel', 'Pedido de combustível'],
    ['pt', 'romaneio', 'Romaneios'],
    ['pt', 'senha', 'Segurança'],
    ['pt', 'graos', 'Estoque de grãos'],
    ['pt', 'GRÃOS', 'Estoque de grãos'],
    ['pt', 'preço soja', 'Mercado'],
    ['pt', 'trocar a senha', 'Segurança'],
    ['en', 'password', 'Security'],
    ['en', 'romaneio', 'Delivery tickets'],
    ['en', 'statment', 'Statement'],
])('in %s, "%s" leads with %s', async (language, typed, title) => {
    const search = await searchIn(language);

    const [first] = await search(typed);

    expect(first).toBe(title);
});

test('a search that matches nothing says so', async () => {
    const search = await searchIn('en');

    await search('xylophone');

    expect(visible().getByText('Nothing matches “xylophone”')).toBeOnTheScreen();
});
