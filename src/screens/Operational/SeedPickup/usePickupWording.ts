import {atItsOffset} from '../../../../domain/dates';
import {capitalized} from '../../../../domain/formats';
import {groupedBy} from '../../../../domain/lists';
import {sumOfQuantities} from '../../../../domain/quantities';
import type {Pickup, PickupItem} from '../../../../domain/seedPickups';
import type {Slot} from '../../../../domain/units';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';

export type Load = Omit<PickupItem, 'handedOut'>;

interface PickupWording {
    /** `32 bags + 0.5 t`: only what shares a unit is added up. */
    total(items: Load[]): string;
    /** `Corn Aurora 310 and 1 more` */
    products(items: Load[]): string;
    /** `Corn Aurora 310 · 20 bags`, a line each. */
    lines(items: Load[]): string;
    /** `Tue 12 Jan, 08:00` */
    when(slot: Slot): string;
    /** `Tue 08:00 · Serra Alta` */
    whenAndWhere(pickup: Pickup): string;
    /** `35 of 40 bags`, or `40 bags` when all of it left. */
    collected(items: PickupItem[]): string;
    whyCancelled(pickup: Pickup): string;
}

export function usePickupWording(): PickupWording {
    const texts = useTexts().pickups;
    const formats = useFormats();

    function perUnit<Item extends Load>(items: Item[], describe: (total: string, group: Item[]) => string): string {
        return [...groupedBy(items, item => item.unit)]
            .map(([unit, group]) =>
                describe(formats.quantity(sumOfQuantities(group.map(item => item.quantity)), unit), group),
            )
            .join(' + ');
    }

    return {
        total: items => perUnit(items, total => total),
        products([first, ...others]) {
            const name = first?.product ?? '';
            return others.length > 0 ? texts.andMore(name, others.length) : name;
        },
        lines: items => items.map(item => `${item.product} · ${formats.quantity(item.quantity, item.unit)}`).join('\n'),
        when: slot => capitalized(formats.dayAndTime(atItsOffset(slot.start))),
        whenAndWhere({slot, unit}) {
            const start = atItsOffset(slot.start);
            return `${capitalized(formats.weekday(start))} ${formats.time(start)} · ${unit.name}`;
        },
        collected: items =>
            perUnit(items, (total, group) => {
                const handedOut = sumOfQuantities(group.map(item => item.handedOut ?? 0));
                return group.every(item => item.handedOut === item.quantity)
                    ? total
                    : texts.partOf(formats.number(handedOut), total);
            }),
        whyCancelled({cancelledBy, cancelReason}) {
            if (cancelledBy === 'staff') {
                return cancelReason ?? '';
            }
            return cancelledBy === 'clock' ? texts.missed : texts.cancelledByYou;
        },
    };
}
