import {notifier} from '../../server/features/notifications/notifier';

export function addNotification({cooperative, member}, {title = 'A notice', body = 'Its text.', link = null} = {}) {
    notifier(cooperative)(member.id, {link, en: {title, body}, pt: {title, body}});
}
