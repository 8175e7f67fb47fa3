import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents } from '../system';
import { files } from './files';

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 42;

// iOS takes page margins only as an option, and Android only from CSS.
const IOS_MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
const ANDROID_MARGIN_STYLE = `<style>@page { margin: ${MARGIN_PT}pt; }</style>`;

export const documents: Documents = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync(
      Platform.OS === 'ios'
        ? { ...A4_SIZE_PT, html, margins: IOS_MARGINS }
        : // Without `textZoom`, the phone's font size setting would change the layout.
          { ...A4_SIZE_PT, html: html + ANDROID_MARGIN_STYLE, textZoom: 100 },
    );
    return uri;
  },

  shareFile: (path, mimeType) => shareAsync(files.getUri(path), { mimeType }),
};
