import { modalOptions } from './modalOptions';
import { DraftDetailScreen } from '../screens/DraftDetailScreen';
import { EditReportScreen } from '../screens/EditReportScreen';
import { LocationPickerScreen } from '../screens/LocationPickerScreen';
import { NewReportScreen } from '../screens/NewReportScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ReportSavedScreen } from '../screens/ReportSavedScreen';

export const captureScreens = {
  NewReport: { screen: NewReportScreen, options: modalOptions },
  EditReport: { screen: EditReportScreen, options: modalOptions },
  // The back gesture would compete with panning the map.
  LocationPicker: { screen: LocationPickerScreen, options: { gestureEnabled: false } },
  ReportSaved: { screen: ReportSavedScreen, options: modalOptions },
  DraftDetail: DraftDetailScreen,
  PhotoViewer: { screen: PhotoViewerScreen, options: modalOptions },
};
