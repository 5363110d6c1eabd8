import {type ReactElement, useEffect, useRef, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useIsInView} from '../../../navigation/useIsInView';

/** Offers the phone's settings while alerts are denied, and looks again when the member comes back from there. */
export function PermissionBanner(): ReactElement | null {
    const texts = useTexts().notifications;
    const {alerts, crashReports} = useServices();
    const isInView = useIsInView();
    const hasAsked = useRef(false);
    const [isAllowed, setAllowed] = useState(true);

    useEffect(() => {
        if (isInView) {
            // On Android the question itself takes the app out of view, so asking each time would never end.
            const answer = hasAsked.current ? alerts.isAllowed() : alerts.askPermission();
            hasAsked.current = true;
            answer.then(setAllowed, crashReports.report);
        }
    }, [alerts, crashReports, isInView]);

    if (isAllowed) {
        return null;
    }
    return (
        <Banner
            tone="info"
            icon="bell-off-outline"
            text={texts.alertsOff}
            action={{label: texts.openSettings, onPress: alerts.openSettings}}
        />
    );
}
