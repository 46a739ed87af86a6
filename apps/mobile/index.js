import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { services } from './src/services';
import { whenWoken } from './src/services/reminders/backgroundTasks';
import { storeOf } from './src/store/createAppStore';
import { wakeUp } from './src/store/reminders/wakeUp';

whenWoken((answer) => storeOf(services).dispatch(wakeUp(answer)));
registerRootComponent(App);
