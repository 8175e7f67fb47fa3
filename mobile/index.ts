import { nativeAdapters } from './src/adapters/native';
import { registerApp } from './src/registerApp';

registerApp(nativeAdapters);
