import './standIns/appearance';
import {startApp} from '../src/startApp';
import {mount} from './mount';
import {AlertToast} from './standIns/alerts';
import {cutRequestsWhileOffline} from './standIns/connectivity';
import {Navigator} from './standIns/navigation/Navigator';
import {navigation, standIns} from './standIns/standIns';
import {wipeUnlessFrom} from './standIns/storage';
import './base.css';
import './standIns/standIns.css';

async function switchOn(): Promise<void> {
    const reply = await fetch('/dev/cooperative-id');
    wipeUnlessFrom(await reply.text());
    // A phone has its fonts before the first screen is drawn.
    await Promise.all([...document.fonts].map(font => font.load()));
    cutRequestsWhileOffline();

    document.documentElement.lang = standIns.device.languageTag;
    mount(
        'phone',
        <>
            <Navigator navigation={navigation} />
            <AlertToast />
        </>,
    );
    await startApp(standIns).launch();
}

switchOn();
