import { createNativeStackScreen } from '@react-navigation/native-stack';

import { MatchDetailScreen } from '../screens/MatchDetailScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';

export const reportScreens = {
  ReportDetail: createNativeStackScreen({ screen: ReportDetailScreen, getId: ({ params }) => params.reportId }),
  MatchDetail: createNativeStackScreen({ screen: MatchDetailScreen, getId: ({ params }) => params.matchId }),
};
