import * as Sentry from '@sentry/react-native';
import type {CrashReports} from '../services';

const NO_REPORTS: CrashReports = {setMemberId() {}, report() {}};

/** Tax numbers, registrations and phone numbers have a digit, e-mail addresses an @, and URLs a slash. */
const COULD_IDENTIFY = /[\d@/]/;

function redact(text: string | undefined): string | undefined {
    return text?.replace(/\S+/g, word => (COULD_IDENTIFY.test(word) ? '[removed]' : word));
}

function withoutMemberData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
    return {
        ...event,
        message: redact(event.message),
        exception: {values: event.exception?.values?.map(thrown => ({...thrown, value: redact(thrown.value)}))},
        request: undefined,
        // Sentry copies here whatever was thrown that is not an Error, such as a reply with its body.
        extra: undefined,
    };
}

export function startCrashReports(dsn: string | undefined): CrashReports {
    if (!dsn) {
        return NO_REPORTS;
    }

    Sentry.init({
        dsn,
        sendDefaultPii: false,
        beforeSend: withoutMemberData,
        // Breadcrumbs hold URLs, console lines and touched labels. Unlike a callback, this limit binds native crashes too.
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        // A crash has to wait on disk for the next launch. Beyond that one, reports that cannot be sent are dropped.
        maxCacheItems: 1,
    });

    return {
        setMemberId: id => Sentry.setUser(id === null ? null : {id}),
        report: error => Sentry.captureException(error),
    };
}
