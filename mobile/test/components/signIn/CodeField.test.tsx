import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { CodeField } from '../../../src/components/signIn/CodeField';
import { createI18n } from '../../../src/services/i18n';

const i18n = createI18n(['en']);
const handleChange = jest.fn();

function CodeForm() {
  const [code, setCode] = useState('');
  handleChange.mockImplementation(setCode);
  return (
    <I18nextProvider i18n={i18n}>
      <CodeField code={code} isInvalid={false} onChange={handleChange} />
    </I18nextProvider>
  );
}

const getCells = () => screen.getAllByLabelText('Digit of the code');
const getCellValues = () => getCells().map((cell) => cell.props.value);

beforeEach(() => {
  render(<CodeForm />);
});

test.each(['482193', '482 193', ' 482193\n', '482-193', '4 8 2 1 9 3', '482\u00A0193', 'Valid for 10 minutes: 482193'])(
  'pasting %j fills all six cells',
  async (text) => {
    await userEvent.paste(getCells()[0], text);

    expect(getCellValues()).toEqual([...'482193']);
    expect(handleChange).toHaveBeenLastCalledWith('482193');
  },
);

test('no cell has a length limit that would cut a pasted code', () => {
  expect(getCells().map((cell) => cell.props.maxLength)).toEqual(Array(6).fill(undefined));
});

test('a code pasted into a later cell replaces the typed digits', async () => {
  fireEvent.changeText(getCells()[0], '7');

  await userEvent.paste(getCells()[1], '482193');

  expect(getCellValues()).toEqual([...'482193']);
});

test('digits that arrive before the focus has moved are spread over the cells', () => {
  fireEvent.changeText(getCells()[0], '4');
  fireEvent.changeText(getCells()[0], '48');

  expect(getCellValues()).toEqual(['4', '8', '', '', '', '']);
});

test('Backspace after an untouched cell removes the last digit', () => {
  fireEvent.changeText(getCells()[0], '48');

  fireEvent(getCells()[4], 'keyPress', { nativeEvent: { key: 'Backspace' } });

  expect(getCellValues()).toEqual(['4', '', '', '', '', '']);
});

test('Backspace in the filled last cell removes only that digit', async () => {
  fireEvent.changeText(getCells()[0], '482193');

  await userEvent.type(getCells()[5], '{Backspace}');

  expect(handleChange).toHaveBeenLastCalledWith('48219');
});

test('a letter is ignored', () => {
  fireEvent.changeText(getCells()[0], 'a');

  expect(getCellValues()).toEqual(Array(6).fill(''));
});
