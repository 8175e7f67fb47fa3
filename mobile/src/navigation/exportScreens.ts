import { ReportExportScreen } from '../screens/ReportExportScreen';

export const exportScreens = { ReportExport: ReportExportScreen };
