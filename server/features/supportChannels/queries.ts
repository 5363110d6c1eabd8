import type {SupportChannel} from '../../../domain/supportChannels';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface SupportChannelQueries {
    /** In the order in which staff added them. */
    list(): SupportChannel[];
    save(channel: SupportChannel): void;
    remove(code: string): void;
}

export function supportChannelQueries({db}: Context): SupportChannelQueries {
    const selectChannels = db.prepare<[], SupportChannel>(`
        SELECT code, kind, label, value FROM support_channels ORDER BY sequence
    `);
    const saveChannel = db.prepare<SupportChannel>(`
        INSERT INTO support_channels (code, kind, label, value) VALUES (:code, :kind, :label, :value)
        ON CONFLICT (code) DO UPDATE SET kind = :kind, label = :label, value = :value
    `);
    const deleteChannel = db.prepare<{code: string}>('DELETE FROM support_channels WHERE code = :code RETURNING code');

    return {
        list: () => selectChannels.all(),
        save(channel) {
            saveChannel.run(channel);
        },
        remove(code) {
            found(deleteChannel.get({code}));
        },
    };
}
