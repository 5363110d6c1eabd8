import {MINUTE} from '../../../../domain/dates';
import type {LoadPage} from '../../../../domain/reception';
import {useLoads} from './useLoads';

/** The loads of the member and their family group that are not yet closed. Undefined while there are none to show. */
export function useLoadsUnderWay(): LoadPage | undefined {
    const loads = useLoads({family: true, status: 'under_way'}, MINUTE).currentData;
    return loads && loads.items.length > 0 ? loads : undefined;
}
