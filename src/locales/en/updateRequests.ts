import {capitalized} from '../../../domain/formats';
import {type Contacts, namesOfChanges} from '../../../domain/updateRequests';

export const updateRequests = {
    title: 'Registration update',
    hint: 'Change your phone, e-mail or address',
    keywords: 'edit correct details data contacts telephone mobile cell whatsapp number email moved',
    formTitle: 'Edit my details',
    onFile: 'On file today',
    notGiven: 'Not given',
    none: {title: 'No update requests yet', hint: 'If any of your details has changed, tell the cooperative here.'},
    intro: {title: 'What has changed?', text: 'Your profile stays as it is until the cooperative applies the change.'},
    fields: {phone: 'Phone', email: 'E-mail', address: 'Address'},
    newValues: {phone: 'New phone', email: 'New e-mail', address: 'New address'},
    problems: {
        invalidPhone: 'Type it as (42) 99912-3456, with the area code',
        invalidEmail: 'Type the e-mail as name@example.com',
    },
    namesOf: (changes: Partial<Contacts>): string => capitalized(namesOfChanges(changes, 'en')),
    changeCount: (count: number): string => (count === 1 ? '1 change' : `${count} changes`),
    pendingNotice: {title: 'Update pending', hint: 'Waiting for the cooperative'},
    rejectedNotice: {title: 'Update rejected', hint: 'Your profile was not changed'},
    statuses: {
        pending: {label: 'Pending', outlook: 'Your profile stays as it is until the cooperative applies the change.'},
        applied: {label: 'Applied', outlook: 'The cooperative has updated your registration.'},
        rejected: {label: 'Rejected', outlook: 'Your profile was not changed. You can send a new request.'},
    },
};
