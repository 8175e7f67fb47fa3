import { modalOptions } from './modalOptions';
import { AttachVoiceNoteScreen } from '../screens/AttachVoiceNoteScreen';
import { DictateScreen } from '../screens/DictateScreen';

export const voiceScreens = {
  Dictate: { screen: DictateScreen, options: modalOptions },
  AttachVoiceNote: { screen: AttachVoiceNoteScreen, options: modalOptions },
};
