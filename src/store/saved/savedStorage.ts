import {z} from 'zod';
import type {Services, Storage, Unsubscribe} from '../../services/services';
import type {AppStore} from '../createStore';
import {onChange} from '../onChange';
import type {SavedLists} from './savedSlice';

const STORAGE_KEY = 'savedLists';

const storedSchema = z.object({
    memberId: z.string(),
    lists: z.record(z.string(), z.object({data: z.unknown(), asOf: z.number()})),
});

export async function readSavedLists(storage: Storage, memberId: string): Promise<SavedLists> {
    const text = await storage.getItem(STORAGE_KEY);
    const stored = text === null ? null : storedSchema.parse(JSON.parse(text));
    return stored?.memberId === memberId ? stored.lists : {};
}

/** Writes the saved lists to the phone as they change, and wipes them when the member signs out. */
export function storeSavedLists(store: AppStore, {storage, crashReports}: Services): Unsubscribe {
    return onChange(
        store,
        state => state.saved,
        lists => {
            const {member} = store.getState().session;
            const writing = member
                ? storage.setItem(STORAGE_KEY, JSON.stringify({memberId: member.id, lists}))
                : storage.removeItem(STORAGE_KEY);
            writing.catch(crashReports.report);
        },
    );
}
