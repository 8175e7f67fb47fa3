import { linking } from '../../src/adapters/native/linking';

jest.mock('expo-linking', () => ({ openURL: (url) => Promise.reject(new Error(`Unable to open URL: ${url}`)) }));

test('rejects when no app handles the URL', async () => {
  await expect(linking.openUrl('mailto:operator@example.org')).rejects.toThrow('mailto:operator@example.org');
});
