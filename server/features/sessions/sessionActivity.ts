import type {Database} from 'better-sqlite3';
import {MINUTE} from '../../../domain/dates';
import type {Context} from '../../context';

const IDLE_LIMIT = 15 * MINUTE;

/** A write to the disk costs more than a request, so everyone's activity is saved together. */
const SAVE_INTERVAL = MINUTE;

/** When each session was last active, between saves. Everything that uses a database has to see the same moments. */
const unsavedByDatabase = new WeakMap<Database, Map<string, number>>();

interface SessionActivity {
    /** The session's state as a request arrives. Activity keeps an active session so, and does not revive an idle one. */
    visit(sessionId: string, options: {isActivity: boolean}): 'active' | 'idle' | 'ended';
    /** Moves what is only in memory to the disk. */
    saveAll(): void;
}

export function sessionActivity({db, clock}: Context): SessionActivity {
    const selectSaved = db.prepare<{sessionId: string; now: number}, {activeAt: number}>(`
        SELECT last_active_at AS activeAt FROM sessions WHERE id = :sessionId AND expires_at > :now
    `);
    const updateSaved = db.prepare(`
        UPDATE sessions SET last_active_at = :activeAt WHERE id = :sessionId AND last_active_at < :activeAt
    `);

    const unsaved = unsavedByDatabase.get(db) ?? new Map<string, number>();
    unsavedByDatabase.set(db, unsaved);
    let savedAt = clock();

    const saveAll = db.transaction(() => {
        unsaved.forEach((activeAt, sessionId) => updateSaved.run({sessionId, activeAt}));
        unsaved.clear();
        savedAt = clock();
    });

    return {
        visit(sessionId, {isActivity}) {
            const now = clock();
            const saved = selectSaved.get({sessionId, now});
            if (!saved) {
                return 'ended';
            }
            if (now - Math.max(saved.activeAt, unsaved.get(sessionId) ?? 0) > IDLE_LIMIT) {
                return 'idle';
            }
            if (isActivity) {
                unsaved.set(sessionId, now);
            }
            if (now - savedAt >= SAVE_INTERVAL) {
                saveAll();
            }
            return 'active';
        },
        saveAll,
    };
}
