import { modalOptions } from './modalOptions';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditPseudonymScreen } from '../screens/EditPseudonymScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';

export const accountScreens = {
  EditPseudonym: { screen: EditPseudonymScreen, options: modalOptions },
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};
