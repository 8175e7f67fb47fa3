import { applyResult, emptyTranscript, getTranscriptText } from '../../../src/services/voice/transcript';

const buildInterim = (transcript) => ({ transcript, isFinal: false });
const buildFinal = (transcript) => ({ transcript, isFinal: true });

function assembleText(...results) {
  return getTranscriptText(results.reduce(applyResult, emptyTranscript));
}

test('appends the final result of each segment, as Android sends them', () => {
  const text = assembleText(
    buildInterim('a van'),
    buildFinal('A van passed.'),
    buildInterim('it'),
    buildFinal('It braked.'),
  );

  expect(text).toBe('A van passed. It braked.');
});

test('joins the segments of iOS 18, which start with a space, with one space', () => {
  expect(assembleText(buildFinal('A van passed.'), buildFinal(' It braked.'))).toBe('A van passed. It braked.');
});

test('does not repeat the text that iOS 17 accumulates until the stop', () => {
  const text = assembleText(
    buildInterim('A van passed'),
    buildInterim('A van passed it braked'),
    buildFinal('A van passed. It braked.'),
  );

  expect(text).toBe('A van passed. It braked.');
});

test('keeps the earlier text when iOS 16 restarts after a pause', () => {
  const text = assembleText(buildInterim('A van passed me.'), buildInterim('It'), buildFinal('It braked.'));

  expect(text).toBe('A van passed me. It braked.');
});

test('detects a restart whose first word repeats the earlier first word', () => {
  const text = assembleText(buildInterim('I was in the bike lane.'), buildInterim('I'), buildInterim('I fell.'));

  expect(text).toBe('I was in the bike lane. I fell.');
});

test('treats slightly shorter text as a revision', () => {
  const text = assembleText(buildInterim('The plate was B A B one two three'), buildInterim('The plate was BAB123'));

  expect(text).toBe('The plate was BAB123');
});

test('treats much shorter text as a revision once the recognizer has sent a final result', () => {
  const text = assembleText(buildFinal('A van.'), buildInterim('B A B one two three'), buildInterim('BAB123'));

  expect(text).toBe('A van. BAB123');
});

test('includes interim text for which no final result arrives', () => {
  expect(assembleText(buildFinal('A van passed.'), buildInterim('It braked'))).toBe('A van passed. It braked');
});

test('keeps the interim text of a segment whose final result is empty', () => {
  expect(assembleText(buildInterim('A van'), buildFinal(''), buildInterim('It braked'))).toBe('A van It braked');
});

test('keeps a sentence that is said twice', () => {
  expect(assembleText(buildFinal('B AB 123.'), buildFinal('B AB 123.'))).toBe('B AB 123. B AB 123.');
});
