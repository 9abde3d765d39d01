import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/Components/ErrorBoundary';
import { Toasts } from './src/Components/Toasts';
import { ServicesContext } from './src/Hooks/useServices';
import { WordsProvider } from './src/Hooks/useWords';
import { RootNavigator } from './src/Navigations/RootNavigator';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <WordsProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <Toasts />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </WordsProvider>
      </Provider>
    </ServicesContext>
  );
}
