import {targetOfLink} from '../navigation/links';
import type {Router} from '../navigation/router';
import {stackIdOf} from '../navigation/tabs';
import type {Services, Unsubscribe} from '../services/services';

/** An alert with no link that this version knows opens the list, where its text is. */
export function openTappedAlerts({alerts}: Services, router: Router): Unsubscribe {
    const home = router.navigationFrom(stackIdOf('Home'), 'tab');
    return alerts.onOpened(link => {
        home.showTab('Home');
        home.openLink(link && targetOfLink(link) ? link : 'notifications');
    });
}
