import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/adapters/native/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copies the text', async () => {
  await clipboard.copyText('270106-7K2QM');

  expect(setStringAsync).toHaveBeenCalledWith('270106-7K2QM');
});
