import {randomUUID} from 'node:crypto';
import {DAY, toInstant} from '../../../domain/dates';
import type {TrustedDevice} from '../../../domain/security';
import type {Context} from '../../context';
import type {MemberCaller} from '../../http/route';
import {randomToken, sha256} from '../../secrets';

const TRUST_LIFETIME = 30 * DAY;

interface DeviceRow {
    id: string;
    label: string | null;
    expiresAt: number;
    current: 0 | 1;
}

interface TrustedDevices {
    /** Trusts the device that the session is on, and returns the token for it to keep. */
    trust(caller: MemberCaller, label: string | null): string;
    idOf(memberId: string, deviceToken: string): string | undefined;
    list(caller: MemberCaller): TrustedDevice[];
    remove(memberId: string, id: string): Pick<DeviceRow, 'label'> | undefined;
    removeAll(memberId: string): void;
}

export function trustedDevices({db, clock}: Context): TrustedDevices {
    const deleteSessionDevice = db.prepare(`
        DELETE FROM trusted_devices WHERE id = (SELECT device_id FROM sessions WHERE id = :sessionId)
    `);
    const insertDevice = db.prepare(`
        INSERT INTO trusted_devices (id, member_id, token_hash, label, expires_at)
        VALUES (:id, :memberId, :tokenHash, :label, :expiresAt)
    `);
    const linkSession = db.prepare('UPDATE sessions SET device_id = :id WHERE id = :sessionId');
    const selectByToken = db.prepare<{memberId: string; tokenHash: string; now: number}, {id: string}>(`
        SELECT id FROM trusted_devices WHERE token_hash = :tokenHash AND member_id = :memberId AND expires_at > :now
    `);
    const selectDevices = db.prepare<MemberCaller & {now: number}, DeviceRow>(`
        SELECT id, label, expires_at AS expiresAt,
            id IS (SELECT device_id FROM sessions WHERE sessions.id = :sessionId) AS current
        FROM trusted_devices
        WHERE member_id = :memberId AND expires_at > :now
        ORDER BY current DESC, expires_at DESC
    `);
    const deleteDevice = db.prepare<{memberId: string; id: string}, Pick<DeviceRow, 'label'>>(`
        DELETE FROM trusted_devices WHERE id = :id AND member_id = :memberId RETURNING label
    `);
    const deleteDevices = db.prepare('DELETE FROM trusted_devices WHERE member_id = :memberId');

    return {
        trust({memberId, sessionId}, label) {
            const id = randomUUID();
            const token = randomToken();
            deleteSessionDevice.run({sessionId});
            insertDevice.run({id, memberId, tokenHash: sha256(token), label, expiresAt: clock() + TRUST_LIFETIME});
            linkSession.run({id, sessionId});
            return token;
        },
        idOf: (memberId, token) => selectByToken.get({memberId, tokenHash: sha256(token), now: clock()})?.id,
        list: ({memberId, sessionId}) => selectDevices.all({memberId, sessionId, now: clock()}).map(toDevice),
        remove: (memberId, id) => deleteDevice.get({memberId, id}),
        removeAll(memberId) {
            deleteDevices.run({memberId});
        },
    };
}

function toDevice({id, label, expiresAt, current}: DeviceRow): TrustedDevice {
    return {id, label, trustedUntil: toInstant(expiresAt), current: current === 1};
}
