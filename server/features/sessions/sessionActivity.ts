import {MINUTE} from '../../../domain/dates';
import type {Context} from '../../context';

const IDLE_LIMIT = 15 * MINUTE;

/** A write to the disk costs more than a request, so everyone's activity is saved together. */
const SAVE_INTERVAL = MINUTE;

interface SessionActivity {
    /** The session's state as a request arrives. Activity keeps an active session so, and does not revive an idle one. */
    visit(sessionId: string, options: {isActivity: boolean}): 'active' | 'idle' | 'ended';
    /** Moves what is only in memory to the disk. */
    saveAll(): void;
}

export function sessionActivity({db, clock}: Context): SessionActivity {
    // Holds the exact moment between saves. It is in memory, and shared by everything on this connection.
    db.exec(`
        CREATE TEMP TABLE IF NOT EXISTS unsaved_activity (
            session_id TEXT PRIMARY KEY,
            active_at INTEGER NOT NULL
        ) STRICT, WITHOUT ROWID
    `);
    const selectActivity = db.prepare<{sessionId: string; now: number}, {activeAt: number}>(`
        SELECT max(last_active_at, coalesce(active_at, 0)) AS activeAt
        FROM sessions LEFT JOIN unsaved_activity ON session_id = id
        WHERE id = :sessionId AND expires_at > :now
    `);
    const noteInMemory = db.prepare(`
        INSERT OR REPLACE INTO unsaved_activity (session_id, active_at) VALUES (:sessionId, :now)
    `);
    const saveUnsaved = db.prepare(`
        UPDATE sessions SET last_active_at = active_at
        FROM unsaved_activity
        WHERE session_id = id AND active_at > last_active_at
    `);
    const clearUnsaved = db.prepare('DELETE FROM unsaved_activity');
    let savedAt = clock();

    function saveAll(): void {
        saveUnsaved.run();
        clearUnsaved.run();
        savedAt = clock();
    }

    return {
        visit(sessionId, {isActivity}) {
            const now = clock();
            const session = selectActivity.get({sessionId, now});
            if (!session) {
                return 'ended';
            }
            if (now - session.activeAt > IDLE_LIMIT) {
                return 'idle';
            }
            if (isActivity) {
                noteInMemory.run({sessionId, now});
            }
            if (now - savedAt >= SAVE_INTERVAL) {
                saveAll();
            }
            return 'active';
        },
        saveAll,
    };
}
