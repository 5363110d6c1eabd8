import {atItsOffset} from '../../../domain/dates';
import {FORMATS} from '../../../domain/formats';
import type {Language} from '../../../domain/languages';
import type {Pickup, PickupItem} from '../../../domain/seedPickups';
import type {Notice} from '../notifications/notifier';

export const INACTIVE_MEMBER_REASON: Record<Language, string> = {
    en: 'Your membership was deactivated.',
    pt: 'Sua matrícula foi desativada.',
};

const OUT_OF: Record<Language, string> = {en: 'of', pt: 'de'};

export function cancelledNotice(pickup: Pickup, reason: string): Notice {
    return {
        link: linkTo(pickup),
        en: {
            title: 'Pickup cancelled',
            body: `The cooperative cancelled your pickup of ${whenAndWhere(pickup, 'en')}. Reason: ${reason}`,
        },
        pt: {
            title: 'Retirada cancelada',
            body: `A cooperativa cancelou sua retirada de ${whenAndWhere(pickup, 'pt')}. Motivo: ${reason}`,
        },
    };
}

export function missedNotice(pickup: Pickup): Notice {
    return {
        link: linkTo(pickup),
        en: {
            title: 'Pickup missed',
            body:
                `Nobody came for your pickup of ${whenAndWhere(pickup, 'en')}, so it was cancelled. ` +
                'You can book another.',
        },
        pt: {
            title: 'Retirada não realizada',
            body:
                `Ninguém compareceu à sua retirada de ${whenAndWhere(pickup, 'pt')}, por isso ela foi cancelada. ` +
                'Você pode agendar outra.',
        },
    };
}

export function overBalanceNotice(pickup: Pickup): Notice {
    return {
        link: linkTo(pickup),
        en: {
            title: 'Pickup over your balance',
            body:
                `Your balance changed and no longer covers your pickup of ${whenAndWhere(pickup, 'en')}. ` +
                'Talk to the cooperative before you send the truck.',
        },
        pt: {
            title: 'Retirada acima do saldo',
            body:
                `Seu saldo mudou e não cobre mais sua retirada de ${whenAndWhere(pickup, 'pt')}. ` +
                'Fale com a cooperativa antes de enviar o caminhão.',
        },
    };
}

export function handedOutNotice(pickup: Pickup): Notice {
    const isShort = pickup.items.some(item => item.handedOut !== item.quantity);
    const load = (language: Language): string => pickup.items.map(item => whatLeft(item, language)).join('; ');
    return {
        link: linkTo(pickup),
        en: {
            title: isShort ? 'Less collected than booked' : 'Pickup collected',
            body: `Handed out at ${pickup.unit.name}: ${load('en')}.`,
        },
        pt: {
            title: isShort ? 'Retirada menor que a agendada' : 'Retirada concluída',
            body: `Entregue em ${pickup.unit.name}: ${load('pt')}.`,
        },
    };
}

function linkTo(pickup: Pickup): string {
    return `seed-pickups/${pickup.id}`;
}

/** `Tue 12 Jan, 08:00 (Central warehouse)` */
function whenAndWhere({slot, unit}: Pickup, language: Language): string {
    return `${FORMATS[language].dayAndTime(atItsOffset(slot.start))} (${unit.name})`;
}

/** `Soybean TX 6410, 40 bags`, or `Soybean TX 6410, 32 of 40 bags` */
function whatLeft({product, quantity, unit, handedOut}: PickupItem, language: Language): string {
    const formats = FORMATS[language];
    const booked = formats.quantity(quantity, unit);
    if (handedOut === quantity) {
        return `${product}, ${booked}`;
    }
    return `${product}, ${formats.number(handedOut ?? 0)} ${OUT_OF[language]} ${booked}`;
}
