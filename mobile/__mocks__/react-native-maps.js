const { createElement } = require('react');
const { View } = require('react-native');

const view = (testID) =>
  function MapPart(props) {
    return createElement(View, { testID, ...props });
  };

module.exports = {
  __esModule: true,
  default: view('map'),
  Marker: view('marker'),
};
