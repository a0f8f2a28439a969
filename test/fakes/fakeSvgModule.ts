import { NativeModules } from 'react-native';

export const PNG_BASE64 = 'iVBORw0KGgo=';

/** jest-expo's mock of react-native-svg's native module, extended to call back with a PNG. */
export const fakeSvgModule = Object.assign(NativeModules.RNSVGSvgViewModule, {
  toDataURL: jest.fn((_viewTag, _size, callback) => callback(PNG_BASE64)),
});
