/** Keypads differ in their decimal key, so either one becomes the language's own as it is typed. */
export function tidyQuantity(typed: string, decimalMark: string): string {
    return typed.replace(/[^\d.,]/g, '').replace(/[.,]/g, decimalMark);
}

export function writeQuantity(quantity: number, decimalMark: string): string {
    return tidyQuantity(String(quantity), decimalMark);
}

/** Text that is no number counts as nothing, which the form then refuses. */
export function readQuantity(typed: string): number {
    return Number(typed.replace(',', '.')) || 0;
}
