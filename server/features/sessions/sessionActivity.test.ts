import {MINUTE, SECOND} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {sessionActivity} from './sessionActivity';
import {sessions} from './sessions';

function startSession() {
    const cooperative = newCooperative();
    const memberId = addMember(cooperative).id;
    const {sessionId} = sessions(cooperative).start({memberId, deviceId: null, language: 'en'});
    const activity = sessionActivity(cooperative);

    return {
        cooperative,
        savedMoment: () => cooperative.db.prepare('SELECT last_active_at FROM sessions').pluck().get(),
        visitAfter(wait, {isActivity = true} = {}) {
            cooperative.advance(wait);
            return activity.visit(sessionId, {isActivity});
        },
    };
}

describe.each([
    ['saved', MINUTE],
    ['not saved yet', 59 * SECOND],
])('after activity that is %s', (_name, firstWait) => {
    test('a session stays active for a full 15 minutes', () => {
        const {visitAfter} = startSession();
        visitAfter(firstWait);

        expect(visitAfter(15 * MINUTE)).toBe('active');
    });

    test('a session is idle a moment later', () => {
        const {visitAfter} = startSession();
        visitAfter(firstWait);

        expect(visitAfter(15 * MINUTE + 1)).toBe('idle');
    });
});

test('polling does not keep a session active', () => {
    const {visitAfter} = startSession();
    visitAfter(10 * MINUTE, {isActivity: false});

    expect(visitAfter(6 * MINUTE)).toBe('idle');
});

test('a request does not revive an idle session', () => {
    const {visitAfter} = startSession();
    visitAfter(16 * MINUTE);

    expect(visitAfter(SECOND)).toBe('idle');
});

test('activity reaches the disk at most once a minute', () => {
    const {cooperative, visitAfter, savedMoment} = startSession();
    visitAfter(MINUTE);
    const firstVisit = cooperative.clock();

    visitAfter(59 * SECOND);

    expect(savedMoment()).toBe(firstVisit);
});

test('a minute on, any request saves the activity that came before it', () => {
    const {cooperative, visitAfter, savedMoment} = startSession();
    visitAfter(SECOND);
    const lastActivity = cooperative.clock();

    visitAfter(MINUTE, {isActivity: false});

    expect(savedMoment()).toBe(lastActivity);
});

test('saving before a stop keeps the exact moment for the next start', () => {
    const {cooperative, visitAfter, savedMoment} = startSession();
    visitAfter(59 * SECOND);

    sessionActivity(cooperative).saveAll();

    expect(savedMoment()).toBe(cooperative.clock());
});
