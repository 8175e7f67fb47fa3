import { html } from '../../src/utils/html';

test('a value cannot open a tag, an entity or close an attribute', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&#60;b&#62;&#38;&#34;&#39;');
});

test('a nested template is not escaped again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('each item of a nested list is escaped', () => {
  expect(html`${['<', ['>']]}`.markup).toBe('&#60;&#62;');
});

test('absent values render as nothing, and zero as a digit', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
