import {harvestYearLabel} from './tickets';

test.each([
    [2026, '2026/27'],
    [2008, '2008/09'],
    [1999, '1999/00'],
])('harvest year %i shows as %s', (harvestYear, label) => {
    expect(harvestYearLabel(harvestYear)).toBe(label);
});
