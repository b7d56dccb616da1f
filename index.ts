import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/createDeviceServices';
import { createDeviceCrashReporter } from './src/crashReports/createDeviceCrashReporter';
import { installGlobalErrorHandler } from './src/crashReports/installGlobalErrorHandler';

const services = createDeviceServices(createDeviceCrashReporter());
installGlobalErrorHandler(services.crashReporter);

registerRootComponent(() => createElement(App, { services }));
