export interface BuildSettings {
  apiUrl: string;
  operatorEmail: string;
  mapsKeys: { ios: string; android: string };
  easProjectId: string;
}

type Environment = Record<string, string | undefined>;

/** An unset variable gives an empty string. */
export function readBuildSettings(environment: Environment): BuildSettings {
  const readVariable = (name: string): string => environment[name]?.trim() ?? '';
  return {
    apiUrl: readVariable('API_URL').replace(/\/+$/, ''),
    operatorEmail: readVariable('OPERATOR_EMAIL'),
    mapsKeys: { ios: readVariable('GOOGLE_MAPS_IOS_KEY'), android: readVariable('GOOGLE_MAPS_ANDROID_KEY') },
    easProjectId: readVariable('EAS_PROJECT_ID'),
  };
}

/** Throws one error that names every missing or invalid variable. */
export function readReleaseSettings(environment: Environment): BuildSettings {
  const settings = readBuildSettings(environment);
  const { apiUrl, operatorEmail, mapsKeys } = settings;
  const errors: string[] = [];
  if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    errors.push(`API_URL must be an https:// URL without a query or fragment, received "${apiUrl}"`);
  }
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(operatorEmail)) {
    errors.push(`OPERATOR_EMAIL must be an e-mail address, received "${operatorEmail}"`);
  }
  if (!mapsKeys.ios) {
    errors.push('GOOGLE_MAPS_IOS_KEY must be set to a key for the Maps SDK for iOS');
  }
  if (!mapsKeys.android) {
    errors.push('GOOGLE_MAPS_ANDROID_KEY must be set to a key for the Maps SDK for Android');
  }
  if (errors.length > 0) {
    throw new Error(['Invalid release settings (see docs/phone.md):', ...errors].join('\n- '));
  }
  return settings;
}
