import type { TFunction } from 'i18next';

import { formatCoordinates } from './geo';
import type { IncidentLocation } from './reportValues';
import type { Tone } from '../styles/colors';

/** A third of the distance within which two reports match. */
const MAX_GOOD_ACCURACY_M = 100;

interface LocationDescription {
  title: string;
  subtitle: string;
  tone: Tone;
}

/** `isCurrent` says whether a device fix was taken just now. */
export function describeLocation(location: IncidentLocation, isCurrent: boolean, t: TFunction): LocationDescription {
  const { source } = location;
  const title =
    source === 'device' && isCurrent ? t('reportForm.currentLocation') : t(`reportForm.locationSources.${source}`);
  if (!location.accuracyM) {
    return { title, subtitle: formatCoordinates(location), tone: 'primary' };
  }
  const accuracyM = Math.ceil(location.accuracyM);
  return accuracyM <= MAX_GOOD_ACCURACY_M
    ? { title, subtitle: t('reportForm.accuracy', { accuracyM }), tone: 'primary' }
    : { title, subtitle: t('reportForm.lowAccuracy', { accuracyM }), tone: 'warning' };
}
