import type {ItemList} from '../../../domain/lists';
import type {FactorReset, PasswordChange, TrustedDevice} from '../../../domain/security';
import type {Enrolment} from '../../../domain/signIn';
import {api} from '../api';
import type {AppThunk} from '../createStore';

export const {
    useTrustedDevicesQuery,
    useRemoveDeviceMutation,
    useChangePasswordMutation,
    useResetFactorMutation,
    useConfirmFactorMutation,
    useSignOutEverywhereMutation,
} = api.injectEndpoints({
    endpoints: build => ({
        trustedDevices: build.query<ItemList<TrustedDevice>, void>({
            query: () => '/trusted-devices',
            providesTags: ['Devices'],
        }),
        removeDevice: build.mutation<null, string>({
            query: id => ({url: `/trusted-devices/${id}`, method: 'DELETE'}),
            invalidatesTags: ['Devices'],
        }),
        changePassword: build.mutation<null, PasswordChange>({
            query: body => ({url: '/me/password', method: 'PUT', body}),
            invalidatesTags: ['Devices'],
        }),
        resetFactor: build.mutation<Enrolment, FactorReset>({
            query: body => ({url: '/me/2fa/reset', method: 'POST', body}),
        }),
        confirmFactor: build.mutation<null, string>({
            query: code => ({url: '/me/2fa/confirm', method: 'POST', body: {code}}),
            invalidatesTags: ['Devices'],
        }),
        signOutEverywhere: build.mutation<null, void>({query: () => ({url: '/auth/logout-all', method: 'POST'})}),
    }),
});

/** For when the server has stopped trusting this device. */
export function forgetDeviceToken(): AppThunk {
    return (_dispatch, _getState, {services}) =>
        services.keychain.remove('deviceToken').catch(services.crashReports.report);
}
