const { createElement } = require('react');
const { View } = require('react-native');
const { fakePermission } = require('../jest/fakePermission');

const permission = fakePermission();

module.exports = {
  /** Scan with `fireEvent(getByTestId('camera'), 'barcodeScanned', { type, data })`. */
  CameraView: (props) => createElement(View, { testID: 'camera', ...props }),
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  Camera: {
    getCameraPermissionsAsync: permission.get,
    requestCameraPermissionsAsync: permission.request,
  },
  fake: { permission, reset: permission.reset },
};
