import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { fontFiles, ThemeProvider } from '../styles';
import { WriteFailure } from './components/account/WriteFailure';
import { CrashBoundary } from './components/common/CrashBoundary';
import { DialogProvider } from './components/common/DialogProvider';
import { iconFont } from './components/common/Icon';
import { NoticeBar } from './components/common/NoticeBar';
import { ServicesContext } from './hooks/useServices';
import { Root } from './navigation/Root';
import { services as deviceServices } from './services';
import { startBackgroundWork } from './store/backgroundWork';
import { storeOf } from './store/createAppStore';

export function App({ services = deviceServices }) {
  const store = storeOf(services);
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFont });
  useEffect(() => startBackgroundWork(store, services), [services, store]);

  if (!hasFonts && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <DialogProvider>
                <WriteFailure />
                <NoticeBar />
                <Root />
              </DialogProvider>
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
