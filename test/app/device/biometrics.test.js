import { createBiometrics } from '../../../src/Device/biometrics';

const mockSensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
jest.mock('react-native-biometrics', () => jest.fn(() => mockSensor));

const { isAvailable, confirm } = createBiometrics();
const PROMPT = { message: 'Unlock Alinha', cancel: 'Cancel' };

test('is available only when the sensor says so', async () => {
  mockSensor.isSensorAvailable
    .mockResolvedValueOnce({ available: true })
    .mockResolvedValueOnce({ available: false })
    .mockRejectedValueOnce(new Error('No hardware'));
  expect(await isAvailable()).toBe(true);
  expect(await isAvailable()).toBe(false);
  expect(await isAvailable()).toBe(false);
});

test('confirms a match, but not a cancel or a lockout', async () => {
  mockSensor.simplePrompt
    .mockResolvedValueOnce({ success: true })
    .mockResolvedValueOnce({ success: false })
    .mockRejectedValueOnce(new Error('Too many attempts'));
  expect(await confirm(PROMPT)).toBe(true);
  expect(await confirm(PROMPT)).toBe(false);
  expect(await confirm(PROMPT)).toBe(false);
  expect(mockSensor.simplePrompt).toHaveBeenCalledWith({
    promptMessage: 'Unlock Alinha',
    cancelButtonText: 'Cancel',
  });
});
