import {randomUUID} from 'node:crypto';
import type {ExternalLink} from '../../../domain/externalLinks';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface ExternalLinkQueries {
    list(): ExternalLink[];
    save(link: Omit<ExternalLink, 'id'>): ExternalLink;
    remove(code: string): void;
}

const COLUMNS = 'id, code, title, url, position AS "order", topic, description';

export function externalLinkQueries({db}: Context): ExternalLinkQueries {
    const selectLinks = db.prepare<[], ExternalLink>(`SELECT ${COLUMNS} FROM external_links ORDER BY position, code`);
    const saveLink = db.prepare<ExternalLink, ExternalLink>(`
        INSERT INTO external_links (id, code, title, url, position, topic, description)
        VALUES (:id, :code, :title, :url, :order, :topic, :description)
        ON CONFLICT (code) DO UPDATE
        SET title = :title, url = :url, position = :order, topic = :topic, description = :description
        RETURNING ${COLUMNS}
    `);
    const deleteLink = db.prepare<{code: string}>('DELETE FROM external_links WHERE code = :code RETURNING code');

    return {
        list: () => selectLinks.all(),
        save: link => found(saveLink.get({...link, id: randomUUID()})),
        remove(code) {
            found(deleteLink.get({code}));
        },
    };
}
