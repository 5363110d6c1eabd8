import fc from 'fast-check';
import {BROKEN_BODIES, BROKEN_ESCAPES, DEEP_MARK, EXTREMES} from './extremes';
import {asItArrives, changedAt, placesIn, requestSchemaOf, toMessage, valueAt} from './requests';

const twice = value => [value, value].flat();

function fieldsOf(request) {
    return placesIn(request).filter(place => place.length > 1);
}

/** Every message that is the good one with one part beyond reading. */
export function malformedMessages(route, good) {
    const message = toMessage(route, good);
    const paths = route.params ? BROKEN_ESCAPES.map(escape => route.path.replace(/:\w+/, escape)) : [];
    const payloads = [...(route.body ? BROKEN_BODIES : []), ...(route.columns ? brokenFiles(message.payload) : [])];
    const spoiledIn = (part, change) =>
        fieldsOf(good)
            .filter(place => place[0] === part)
            .map(place => toMessage(route, changedAt(good, place, change)));

    return [
        ...paths.map(path => ({...message, path})),
        ...payloads.map(payload => ({...message, payload})),
        ...spoiledIn('query', (value = '1') => twice(value)),
        ...spoiledIn('body', () => DEEP_MARK),
        ...spoiledIn('row', () => 'x'.repeat(5000)),
    ];
}

function brokenFiles(goodFile) {
    const [header, row] = goodFile.split('\r\n');
    const brokenRows = [`"${row}`, `${row};more`, `${row}\n${row}`, `${row}\0`, header, 'x'.repeat(100_000)];
    return [
        '',
        row,
        `${header};${header}\n${row}`,
        ...brokenRows.map(broken => `${header}\n${broken}`),
        Buffer.from(`${goodFile}ç`, 'latin1'),
        Buffer.from(goodFile, 'utf16le'),
    ];
}

/** Every request that is the good one with one extreme, and that the route's schemas let through to its handler. */
export function extremeRequests(route, good) {
    const changes = [twice, ...EXTREMES.map(extreme => () => extreme)];
    const requests = fieldsOf(good).flatMap(place => changes.map(change => changedAt(good, place, change)));
    // One end of a range cannot go far without the other.
    const ranges = fieldsOf(good)
        .filter(place => place.at(-1) === 'from')
        .flatMap(([part]) =>
            EXTREMES.map(edge => changedAt(good, [part], range => ({...range, from: edge, to: edge}))),
        );

    const schema = requestSchemaOf(route);
    return [...requests, ...ranges].filter(request => schema.safeParse(asItArrives(request)).success);
}

/** For each date or instant in the good request's body, its `field` and the `request` that has it in another year. */
export function requestsDatedIn(year, good) {
    const yearOfDate = /^\d{4}(?=-\d\d-\d\d)/;
    return placesIn(good.body)
        .filter(place => typeof valueAt(good.body, place) === 'string' && yearOfDate.test(valueAt(good.body, place)))
        .map(place => ({
            field: place.join('.'),
            request: changedAt(good, ['body', ...place], date => date.replace(yearOfDate, year)),
        }));
}

/** The good request with anything at all in one field. */
export function spoiledRequests(good) {
    const anything = fc.oneof(fc.constantFrom(...EXTREMES), fc.jsonValue(), fc.string({unit: 'binary'}), fc.integer());
    return fc
        .tuple(fc.constantFrom(...fieldsOf(good)), anything)
        .map(([place, value]) => changedAt(good, place, () => value));
}
