import {SECOND} from '../../../domain/dates';
import {stepOfCode} from './totp';

const RFC_6238_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

test.each([
    [59, '287082', 1],
    [1_111_111_109, '081804', 37_037_036],
    [1_234_567_890, '005924', 41_152_263],
])('at second %i the standard’s code %s is accepted, leading zeros included', (second, code, step) => {
    expect(stepOfCode(RFC_6238_SECRET, code, second * SECOND)).toBe(step);
});
