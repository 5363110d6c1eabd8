import * as Sentry from '@sentry/react-native';
import {startCrashReports} from './crashReports';

jest.mock('@sentry/react-native', () => ({init: jest.fn(), setUser: jest.fn(), captureException: jest.fn()}));
beforeEach(() => jest.clearAllMocks());

const DSN = 'https://key@sentry.test/1';

function sentryOptions() {
    startCrashReports(DSN);
    return Sentry.init.mock.lastCall[0];
}

test('without a DSN, Sentry is never started', () => {
    startCrashReports('');

    expect(Sentry.init).not.toHaveBeenCalled();
});

test.each([
    ['member-id', {id: 'member-id'}],
    [null, null],
])('member %s is tagged as %j', (memberId, user) => {
    startCrashReports(DSN).setMemberId(memberId);

    expect(Sentry.setUser).toHaveBeenCalledWith(user);
});

test('no breadcrumb is kept', () => {
    expect(sentryOptions().maxBreadcrumbs).toBe(0);
});

test('a request and a thrown body are left out', () => {
    const event = {request: {url: '/grants/4821'}, extra: {__serialized__: {registration: '4821'}}};

    expect(JSON.stringify(sentryOptions().beforeSend(event))).not.toContain('4821');
});

test.each(['529.982.247-25', '12.ABC.345/01DE-35', '7', 'helena@farm.test', 'https://coop.test/api/me'])(
    "%s is removed from an error's message",
    identifier => {
        const event = {exception: {values: [{type: 'Error', value: `Could not load ${identifier} today`}]}};

        const {exception} = sentryOptions().beforeSend(event);

        expect(exception.values).toEqual([{type: 'Error', value: 'Could not load [removed] today'}]);
    },
);
