import { createNativeStackScreen } from '@react-navigation/native-stack';

import { modalOptions } from './modalOptions';
import { AppealScreen } from '../screens/AppealScreen';
import { ContactFormScreen } from '../screens/ContactFormScreen';
import { ContactRequestDetailScreen } from '../screens/ContactRequestDetailScreen';
import { ContactRequestsScreen } from '../screens/ContactRequestsScreen';
import { MyStatementsScreen } from '../screens/MyStatementsScreen';
import { OfferDetailScreen } from '../screens/OfferDetailScreen';
import { SharedViewScreen } from '../screens/SharedViewScreen';
import { StatementDetailScreen } from '../screens/StatementDetailScreen';

export const peopleScreens = {
  Appeal: createNativeStackScreen({ screen: AppealScreen, getId: ({ params }) => params.appealId }),
  MyStatements: MyStatementsScreen,
  StatementDetail: createNativeStackScreen({ screen: StatementDetailScreen, getId: ({ params }) => params.offerId }),
  OfferDetail: createNativeStackScreen({ screen: OfferDetailScreen, getId: ({ params }) => params.offerId }),
  SharedView: SharedViewScreen,
  ContactRequests: ContactRequestsScreen,
  ContactRequestDetail: createNativeStackScreen({
    screen: ContactRequestDetailScreen,
    getId: ({ params }) => params.contactRequestId,
  }),
  ContactForm: { screen: ContactFormScreen, options: modalOptions },
};
