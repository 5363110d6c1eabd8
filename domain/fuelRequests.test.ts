import {defaultFieldCode, fieldCodesOf} from './errors';
import {typedFuelRequestSchema} from './fuelRequests';

function withLitres(litres) {
    const typed = {fuelType: 'gasoline', mode: 'pickup', farmId: 'farm', litres};
    return typedFuelRequestSchema.safeParse(typed, {error: defaultFieldCode});
}

test.each(['2000', '2.000', '2,000', ' 2 000 '])('"%s" litres are two thousand', typed => {
    expect(withLitres(typed).data.litres).toBe(2000);
});

test.each([
    ['', 'required'],
    ['0', 'notPositive'],
    ['20,5', 'notWhole'],
    ['100.001', 'tooLarge'],
    ['a lot', 'invalid'],
])('"%s" litres are refused as %s', (typed, problem) => {
    expect(fieldCodesOf(withLitres(typed).error)).toEqual({litres: problem});
});
