import { ErrorBoundary } from '../Components/ErrorBoundary';

/** A screen that throws takes only itself down. */
export const guardScreen = ({ children, navigation, route }) => (
  <ErrorBoundary
    onLeave={
      navigation.getState().routes[0].key === route.key
        ? undefined
        : navigation.goBack
    }
  >
    {children}
  </ErrorBoundary>
);
