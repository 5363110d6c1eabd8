import {Navigation} from 'react-native-navigation';
import {createPhoneServices} from './src/services/phone/phoneServices';
import {startApp} from './src/startApp';

const app = startApp(createPhoneServices());

// Android fires this again whenever it rebuilds the activity around JavaScript that is still running.
Navigation.events().registerAppLaunchedListener(() => app.launch());
