import ReactNativeBiometrics from 'react-native-biometrics';

export function createBiometrics() {
  const sensor = new ReactNativeBiometrics();
  return {
    isAvailable: () =>
      sensor.isSensorAvailable().then(
        ({ available }) => available,
        () => false,
      ),
    // A lockout after too many tries rejects, and leaves the password as the way in.
    confirm: ({ message, cancel }) =>
      sensor
        .simplePrompt({ promptMessage: message, cancelButtonText: cancel })
        .then(
          ({ success }) => success,
          () => false,
        ),
  };
}
