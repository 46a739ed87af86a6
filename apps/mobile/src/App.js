import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from '../styles';
import { WriteFailure } from './components/sync/WriteFailure';
import { CrashBoundary } from './components/frame/CrashBoundary';
import { DialogProvider } from './components/frame/DialogProvider';
import { NoticeBar } from './components/frame/NoticeBar';
import { LateCodeContext } from './hooks/useLateCode';
import { ServicesContext } from './hooks/useServices';
import { lateCode } from './navigation/lateCode';
import { Root } from './navigation/Root';
import { services as deviceServices } from './services';
import { focus } from './services/input/focus';
import { startBackgroundWork } from './store/backgroundWork';
import { storeOf } from './store/createAppStore';

export function App({ services = deviceServices }) {
  const store = storeOf(services);
  useEffect(() => startBackgroundWork(store, services), [services, store]);
  useEffect(() => focus.keep(), []);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <LateCodeContext value={lateCode}>
                <DialogProvider>
                  <WriteFailure />
                  <NoticeBar />
                  <Root />
                </DialogProvider>
              </LateCodeContext>
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
