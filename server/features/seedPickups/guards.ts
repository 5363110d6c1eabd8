import {atItsOffset} from '../../../domain/dates';
import type {FieldCodes} from '../../../domain/errors';
import {isInTimeToChange, type NewPickup, type Pickup} from '../../../domain/seedPickups';
import {invalid, Refusal} from '../../http/errors';

export function requireOpen(pickup: Pickup): void {
    if (pickup.status !== 'booked') {
        throw new Refusal('wrongStatus', {message: `This pickup is already ${pickup.status}.`});
    }
}

export function requireInTimeToChange(pickup: Pickup, now: number): void {
    if (!isInTimeToChange(atItsOffset(pickup.slot.start), now)) {
        throw new Refusal('pastDeadline');
    }
}

/** Each item has to name a different one of `products`, in a quantity that `problemOf` finds no fault with. */
export function requireValidItems<Product extends {productCode: string}>(
    items: NewPickup['items'],
    products: Product[],
    problemOf: (quantity: number, product: Product) => string | null,
): void {
    const fields: FieldCodes = {};
    const named = new Set<string>();
    for (const [index, {productCode, quantity}] of items.entries()) {
        const product = products.find(candidate => candidate.productCode === productCode);
        const problem = product ? problemOf(quantity, product) : 'unknownProduct';
        if (named.has(productCode)) {
            fields[`items.${index}.productCode`] = 'repeated';
        } else if (problem === 'unknownProduct' || problem === 'notSeed') {
            fields[`items.${index}.productCode`] = problem;
        } else if (problem) {
            fields[`items.${index}.quantity`] = problem;
        }
        named.add(productCode);
    }
    if (Object.keys(fields).length > 0) {
        throw invalid(fields);
    }
}
