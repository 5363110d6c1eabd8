import {listOf} from '../../../domain/lists';
import {trustedDeviceSchema} from '../../../domain/security';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {idParamsSchema} from '../../http/idParams';
import {memberRoute, type Route} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {trustedDevices} from '../sessions/trustedDevices';
import {accountClosing} from '../signIn/accountClosing';
import {deviceRemoved, SIGNED_OUT_EVERYWHERE} from './notices';

export function deviceRoutes(context: Context): Route[] {
    const devices = trustedDevices(context);
    const closing = accountClosing(context);
    const notify = notifier(context);

    const removeDevice = context.db.transaction((memberId: string, id: string) => {
        const {label} = found(devices.remove(memberId, id));
        notify(memberId, deviceRemoved(label));
    });

    const signOutEverywhere = context.db.transaction((memberId: string) => {
        closing.signOutEverywhere(memberId);
        notify(memberId, SIGNED_OUT_EVERYWHERE);
    });

    return [
        memberRoute({
            method: 'get',
            path: '/trusted-devices',
            summary: 'The devices that sign in without a code, the present one first',
            reply: listOf(trustedDeviceSchema),
            handle: ({memberId, sessionId}) => ({items: devices.list({memberId, sessionId})}),
        }),
        memberRoute({
            method: 'delete',
            path: '/trusted-devices/:id',
            summary: 'Stop trusting a device',
            params: idParamsSchema,
            handle: ({memberId, params}) => removeDevice(memberId, params.id),
        }),
        memberRoute({
            method: 'post',
            path: '/auth/logout-all',
            summary: 'End every session and all device trust',
            handle: ({memberId}) => signOutEverywhere(memberId),
        }),
    ];
}
