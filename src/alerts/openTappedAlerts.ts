import {targetOfLink} from '../navigation/links';
import type {Router} from '../navigation/router';
import type {Services, Unsubscribe} from '../services/services';

/** An alert with no link that this version knows opens the list, where its text is. */
export function openTappedAlerts({alerts}: Services, router: Router): Unsubscribe {
    return alerts.onOpened(link => router.openInHome(link && targetOfLink(link) ? link : 'notifications'));
}
