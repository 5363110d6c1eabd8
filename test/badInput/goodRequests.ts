import {z} from 'zod';
import {nameOf, requestSchemaOf} from './requests';

/** A field with no value of its own gets the first of these that it takes. */
const PLAIN_VALUES = ['text', '2027-01-07', '2027-01-07T09:41:00-03:00', true, 1, '1', '2026'];

/** A request that the route accepts, with every field that its schemas name. */
export function goodRequest(route, values) {
    const resource = route.path.replace(/^\/admin(\/imports)?/, '').split('/')[1];
    return fill(requestSchemaOf(route), '', {...values.anywhere, ...values[resource], ...values[nameOf(route)]});
}

function fill(schema, field, known) {
    if (field in known) {
        return known[field];
    }
    if (schema instanceof z.ZodObject) {
        return Object.fromEntries(
            Object.entries(schema.shape).map(([name, inner]) => [name, fill(inner, name, known)]),
        );
    }
    if (schema instanceof z.ZodArray) {
        return [fill(schema.element, field, known)];
    }
    if (schema instanceof z.ZodUnion) {
        return fill(schema.options[0], field, known);
    }
    if (schema.def.innerType) {
        return fill(schema.def.innerType, field, known);
    }
    return [...(schema.options ?? schema.values ?? PLAIN_VALUES)].find(value => schema.safeParse(value).success);
}
