interface ChangeWording {
    /** What the 2FA code will confirm. */
    purpose: string;
    outcome: string;
}

export const grants = {
    title: 'Access & authorizations',
    barTitle: 'Access & authorizations',
    hint: 'What family and delegates can do',
    keywords: 'family group delegate share sharing permission grant revoke son daughter wife husband accountant',
    explanation: 'Choose what each person can do for you. Saving asks for your 6-digit code.',
    none: {
        title: 'Only you can see your account',
        hint: 'Let a relative follow your loads, or a delegate see your statement and request funds.',
    },
    add: 'Add',
    addPerson: 'Add a person',
    revoke: 'Revoke access',
    notSaved: 'Not saved',
    sharedWithYou: 'Shared with you',
    myAccount: 'My account',
    relations: {family: 'Family', delegate: 'Delegate'},
    functions: {
        harvest_loads: {
            name: 'Harvest loads',
            permission: 'See my harvest loads',
            reach: 'Each load’s progress and its ticket',
        },
        statement: {name: 'Statement', permission: 'See my statement', reach: 'Balance and entries. No transfers.'},
        fund_request: {
            name: 'Fund requests',
            permission: 'Request funds for me',
            reach: 'You are notified of each request',
        },
    },
    sharing: (name: string, functions: string): ChangeWording => ({
        purpose: `${name} will have access to: ${functions}.`,
        outcome: `${name} now has access to: ${functions}.`,
    }),
    revoking: (name: string): ChangeWording => ({
        purpose: `${name} will lose all access to your account.`,
        outcome: `${name} no longer has access to your account.`,
    }),
};

export const newGrant = {
    intro: {title: 'Who gets access?', text: 'They must already be a member, and will use their own password.'},
    registration: 'Their registration number',
    registrationHint: 'They find it at the top of My Area.',
    problems: {
        unknownMember: 'No member has this registration',
        ownRegistration: 'This is your own registration',
    },
    find: 'Find member',
    checkName: 'Not who you expected? Go back and check the number.',
    alreadyHasAccess: 'This person already has access. What you choose here replaces it.',
    relation: 'Relation to you',
    whatCanTheyDo: 'What can they do?',
    give: 'Give access',
};
