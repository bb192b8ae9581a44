import './global.css';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {readApiUrl} from './src/lib/native/config';
import {createNativeDevice} from './src/lib/native/device';
import {startRuntime} from './src/lib/services/runtime';

const runtime = startRuntime(createNativeDevice(readApiUrl()));

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
