/** The reasons that iOS shows in its permission prompts. Android's prompts have no text of the app's own. */
const en = {
  NSCameraUsageDescription: 'Take photos of the vehicle or the scene to add to a report or a witness statement.',
  NSLocationWhenInUseUsageDescription:
    'Your location marks where an incident happened and finds witness appeals near you. Other people never see exactly where you were.',
  NSMicrophoneUsageDescription:
    'Dictate what happened. A recording stays on this phone until you attach it to a report.',
  // Never shown. App Store Connect refuses a binary without it, because expo-location links Core Motion.
  NSMotionUsageDescription: 'Sightline does not read your motion or fitness activity.',
  NSPhotoLibraryUsageDescription:
    'Choose photos for a report or a witness statement. Their location data is removed before they are sent.',
  NSSpeechRecognitionUsageDescription: 'Your dictation is turned into text on this phone, never in the cloud.',
};

const de: typeof en = {
  NSCameraUsageDescription: 'Fotografiere das Fahrzeug oder den Ort für eine Meldung oder eine Zeugenaussage.',
  NSLocationWhenInUseUsageDescription:
    'Dein Standort markiert den Ort eines Vorfalls und findet Zeugenaufrufe in deiner Nähe. Andere sehen nie, wo genau du warst.',
  NSMicrophoneUsageDescription:
    'Diktiere, was passiert ist. Eine Aufnahme bleibt auf diesem Handy, bis du sie an eine Meldung anhängst.',
  NSMotionUsageDescription: 'Sightline liest deine Bewegungs- und Fitnessdaten nicht.',
  NSPhotoLibraryUsageDescription:
    'Wähle Fotos für eine Meldung oder eine Zeugenaussage. Ihre Standortdaten werden vor dem Senden entfernt.',
  NSSpeechRecognitionUsageDescription: 'Dein Diktat wird auf diesem Handy in Text umgewandelt, nie in der Cloud.',
};

export const permissionTexts = { en, de };
