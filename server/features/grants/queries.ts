import {
    type Grant,
    type GrantFunction,
    type GrantTerms,
    inUsualOrder,
    RELATIONS,
    shortName,
} from '../../../domain/grants';
import type {Context} from '../../context';

export interface Person {
    id: string;
    registration: string;
    name: string;
}

interface Parties {
    holderId: string;
    granteeId: string;
}

type GrantRow = Omit<Grant, 'functions'> & {grantFunction: GrantFunction};

interface GrantQueries {
    person(id: string): Person | undefined;
    activePerson(registration: string): Person | undefined;
    givenBy(memberId: string): Grant[];
    receivedBy(memberId: string): Grant[];
    /** Makes several writes, so call it in a transaction. */
    replace(parties: Parties, terms: GrantTerms): void;
    /** Ends those given and those received. */
    endAllOf(memberId: string): void;
}

export function grantQueries({db}: Context): GrantQueries {
    const selectPerson = db.prepare<{id: string}, Person>('SELECT id, registration, name FROM members WHERE id = :id');
    const selectActivePerson = db.prepare<{registration: string}, Person>(`
        SELECT id, registration, name FROM members WHERE registration = :registration AND active
    `);
    const selectGiven = db.prepare<{memberId: string}, GrantRow>(`
        SELECT members.id AS memberId, registration, name, relation, function AS grantFunction
        FROM grants JOIN members ON members.id = grantee_id
        WHERE holder_id = :memberId
    `);
    const selectReceived = db.prepare<{memberId: string}, GrantRow>(`
        SELECT members.id AS memberId, registration, name, relation, function AS grantFunction
        FROM grants JOIN members ON members.id = holder_id
        WHERE grantee_id = :memberId
    `);
    const insertGrant = db.prepare(`
        INSERT INTO grants (holder_id, grantee_id, function, relation)
        VALUES (:holderId, :granteeId, :grantFunction, :relation)
    `);
    const deleteBetween = db.prepare('DELETE FROM grants WHERE holder_id = :holderId AND grantee_id = :granteeId');
    const deleteAllOf = db.prepare('DELETE FROM grants WHERE holder_id = :memberId OR grantee_id = :memberId');

    return {
        person: id => selectPerson.get({id}),
        activePerson: registration => selectActivePerson.get({registration}),
        givenBy: memberId => byPerson(selectGiven.all({memberId}).map(row => ({...row, name: shortName(row.name)}))),
        receivedBy: memberId => byPerson(selectReceived.all({memberId})),
        replace(parties, {relation, functions}) {
            deleteBetween.run(parties);
            for (const grantFunction of inUsualOrder(functions)) {
                insertGrant.run({...parties, grantFunction, relation});
            }
        },
        endAllOf(memberId) {
            deleteAllOf.run({memberId});
        },
    };
}

function byPerson(rows: GrantRow[]): Grant[] {
    const grants = new Map<string, Grant>();
    for (const {grantFunction, ...person} of rows) {
        const earlier = grants.get(person.memberId)?.functions ?? [];
        grants.set(person.memberId, {...person, functions: inUsualOrder([...earlier, grantFunction])});
    }
    return [...grants.values()].sort(familyFirstThenByName);
}

function familyFirstThenByName(first: Grant, second: Grant): number {
    const relationOrder = RELATIONS.indexOf(first.relation) - RELATIONS.indexOf(second.relation);
    return relationOrder || first.name.localeCompare(second.name, 'pt');
}
