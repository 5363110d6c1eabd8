import type {Unit} from '../../../domain/units';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {bookingWindow, type Period} from '../slots/schedule';

interface StaffUnit extends Unit {
    timeZone: string;
}

interface UnitRow extends Omit<StaffUnit, 'receivesGrain' | 'hasSlots'> {
    receivesGrain: number;
    hasSlots: number;
}

interface UnitQueries {
    all(): StaffUnit[];
    byCode(code: string): StaffUnit;
    timeZoneOf(code: string): string | undefined;
    save(unit: Omit<StaffUnit, 'hasSlots'>): void;
}

const SELECT_UNITS = `
    SELECT
        code, name, address, latitude, longitude, time_zone AS timeZone, receives_grain AS receivesGrain,
        EXISTS (
            SELECT 1 FROM slots WHERE unit_code = units.code AND starts_at >= :from AND starts_at < :to AND NOT closed
        ) AS hasSlots
    FROM units
`;

export function unitQueries({db, clock}: Context): UnitQueries {
    const selectAll = db.prepare<Period, UnitRow>(`${SELECT_UNITS} ORDER BY name, code`);
    const selectByCode = db.prepare<Period & {code: string}, UnitRow>(`${SELECT_UNITS} WHERE code = :code`);
    const selectTimeZone = db.prepare<{code: string}, {timeZone: string}>(`
        SELECT time_zone AS timeZone FROM units WHERE code = :code
    `);
    const upsertUnit = db.prepare(`
        INSERT INTO units (code, name, address, latitude, longitude, time_zone, receives_grain)
        VALUES (:code, :name, :address, :latitude, :longitude, :timeZone, :receivesGrain)
        ON CONFLICT DO UPDATE SET
            name = :name, address = :address, latitude = :latitude, longitude = :longitude,
            time_zone = :timeZone, receives_grain = :receivesGrain
    `);

    return {
        all: () => selectAll.all(bookingWindow(clock())).map(toUnit),
        byCode: code => toUnit(found(selectByCode.get({code, ...bookingWindow(clock())}))),
        timeZoneOf: code => selectTimeZone.get({code})?.timeZone,
        save(unit) {
            upsertUnit.run({...unit, receivesGrain: Number(unit.receivesGrain)});
        },
    };
}

function toUnit(row: UnitRow): StaffUnit {
    return {...row, receivesGrain: row.receivesGrain === 1, hasSlots: row.hasSlots === 1};
}
