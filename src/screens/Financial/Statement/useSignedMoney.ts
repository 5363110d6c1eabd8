import {useFormats} from '../../../hooks/useFormats';

/** `+R$ 43,200.00` or `−R$ 1,140.40` */
export function useSignedMoney(): (cents: number) => string {
    const formats = useFormats();
    return cents => `${cents > 0 ? '+' : ''}${formats.money(cents)}`;
}
