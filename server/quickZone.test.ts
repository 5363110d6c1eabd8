import {IANAZone} from 'luxon';
import {HOUR} from '../domain/dates';
import {QuickZone} from './quickZone';

test.each([
    ['stay as they are', '2027-01-06'],
    ['go forward', '2018-11-03'],
    ['go back', '2019-02-16'],
])("the offsets are Luxon's around a day when the clocks %s", (_change, dayBefore) => {
    const moments = Array.from({length: 72}, (_, hours) => Date.parse(dayBefore) + hours * HOUR);
    const offsetsIn = zone => moments.map(moment => zone.offset(moment));

    const offsets = offsetsIn(new QuickZone('America/Sao_Paulo'));

    expect(offsets).toEqual(offsetsIn(IANAZone.create('America/Sao_Paulo')));
});
