import {siteOf} from './externalLinks';

test.each([
    ['https://research.example/trials?year=2026', 'research.example'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://other.example\\@bank.example/', 'other.example'],
    ['https://research.example/people/@helena', 'research.example'],
    ['http://research.example/', undefined],
    ['about:blank', undefined],
])('the site of %s is %s', (url, site) => {
    expect(siteOf(url)).toBe(site);
});
