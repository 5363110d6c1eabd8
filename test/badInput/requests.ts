import Papa from 'papaparse';
import {z} from 'zod';
import {DEEP_JSON, DEEP_MARK} from './extremes';

// A request here is plain data, `{params, query, body, row}`, where `row` is the one row of a CSV file.

export function nameOf({method, path}) {
    return `${method.toUpperCase()} ${path}`;
}

/** One schema for all the parts that the route has. */
export function requestSchemaOf({params, query, body, columns}) {
    const row = columns && z.object(Object.fromEntries(columns().map(({name, cell}) => [name, cell])));
    return z.object(Object.fromEntries(Object.entries({params, query, body, row}).filter(([, schema]) => schema)));
}

/** The path to everything inside a value, such as `['body', 'items', '0', 'quantity']`. */
export function placesIn(value) {
    if (typeof value !== 'object' || value === null) {
        return [];
    }
    return Object.entries(value).flatMap(([key, inner]) => [[key], ...placesIn(inner).map(place => [key, ...place])]);
}

export function valueAt(value, place) {
    return place.reduce((outer, key) => outer[key], value);
}

/** A copy in which what was at that place has gone through `change`. */
export function changedAt(value, [key, ...rest], change) {
    if (key === undefined) {
        return change(value);
    }
    const inner = changedAt(value[key], rest, change);
    return Array.isArray(value) ? value.with(key, inner) : {...value, [key]: inner};
}

function asText(value = '') {
    return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function mapValues(object = {}, change) {
    return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
}

/** Outside a JSON body everything arrives as text, and a list in a query as a repeated key. */
export function asItArrives({params, query, body, row}) {
    const asQueryValue = value => (Array.isArray(value) ? value.map(asText) : asText(value));
    return {
        params: mapValues(params, asText),
        query: mapValues(query, value => (value === undefined ? value : asQueryValue(value))),
        body,
        row: row && mapValues(row, asText),
    };
}

/** What goes over the wire. */
export function toMessage(route, request) {
    const {params, query, body, row} = asItArrives(request);
    const pairs = Object.entries(query).flatMap(([key, value = []]) => [value].flat().map(each => [key, each]));
    return {
        // With an empty parameter, the path would be another route's.
        path: route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name] || ' ')),
        search: String(new URLSearchParams(pairs)),
        payload: row
            ? Papa.unparse([row], {delimiter: ';'})
            : JSON.stringify(body)?.replace(`"${DEEP_MARK}"`, DEEP_JSON),
    };
}
