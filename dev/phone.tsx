// The entry point of debug builds: the phone's own capabilities, with a fake checkout.
import '../global.css';
import {AppRegistry, Platform} from 'react-native';
import Config from 'react-native-config';
import {name as appName} from '../app.json';
import App from '../src/App';
import {createNativeDevice} from '../src/lib/native/device';
import {startRuntime} from '../src/lib/services/runtime';
import {DeviceControls} from './fakes/DeviceControls';
import {createFakeBillingFactory} from './fakes/billing';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEFAULT_API_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const runtime = startRuntime({
  ...createNativeDevice(Config.API_URL ?? `http://${DEFAULT_API_HOST}:8000`),
  createBilling: createFakeBillingFactory(new DeviceControls()),
});

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
