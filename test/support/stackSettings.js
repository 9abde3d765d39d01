export function stackSettings() {
  if (!process.env.ALINHA_STACK) {
    throw new Error(
      'These tests need their servers: run them through "npm test".',
    );
  }
  return JSON.parse(process.env.ALINHA_STACK);
}
