import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createDeviceServices } from '../src/createDeviceServices';
import { createInMemoryCrashReporter } from '../test/createInMemoryCrashReporter';
import { ignoreRejectedPlayback } from './ignoreRejectedPlayback';
import { preventClickThrough } from './preventClickThrough';
import { preventPinchZoom } from './preventPinchZoom';

ignoreRejectedPlayback();
preventClickThrough();
preventPinchZoom();

// expo-file-system, which holds the real crash queue, does not run in a browser.
const services = createDeviceServices(createInMemoryCrashReporter());

registerRootComponent(() => <App services={services} />);
