import {startApp} from './navigation/startApp';
import {createPhoneServices} from './platform/createPhoneServices';

startApp(createPhoneServices());
