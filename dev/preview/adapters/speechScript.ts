import type { SpeechEvent } from '@sightline/mobile/src/adapters/audio';

const ENGLISH_TEXT =
  'I was riding in the bike lane towards the bridge. ' +
  'A white van came up very fast from behind and passed so close that the mirror nearly hit my arm. ' +
  'Then it braked and turned right without indicating. ' +
  'I had to stop hard and almost fell. ' +
  'Two people at the bus stop must have seen it.';

const GERMAN_TEXT =
  'Ich war auf dem Radweg in Richtung Brücke unterwegs. ' +
  'Ein weißer Transporter kam sehr schnell von hinten und überholte so knapp, dass der Spiegel fast meinen Arm traf. ' +
  'Dann bremste er und bog ohne zu blinken rechts ab. ' +
  'Ich musste scharf bremsen und wäre fast gestürzt. ' +
  'Zwei Leute an der Haltestelle müssen es gesehen haben.';

/** What the user says in each dictation. */
export interface SpeechScript {
  text: string;
}

export function createSpeechScript(languageTag: string): SpeechScript {
  return { text: languageTag.startsWith('de') ? GERMAN_TEXT : ENGLISH_TEXT };
}

/** Returns one result per word: an interim one within a sentence, and a final one at its end. */
export function buildResultEvents(text: string): SpeechEvent[] {
  return text.split(/(?<=[.!?]) /).flatMap((sentence) => {
    const words = sentence.match(/\S+/g) ?? [];
    return words.map((_, index): SpeechEvent => ({
      type: 'result',
      transcript: words.slice(0, index + 1).join(' '),
      isFinal: index === words.length - 1,
    }));
  });
}
