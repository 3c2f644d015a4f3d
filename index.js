import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices();
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
