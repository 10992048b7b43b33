/** The props of the picker on screen: in the form on iOS, a dialog on Android. */
let showing = null;

function show(props) {
  showing = props;
  return null;
}

module.exports = {
  __esModule: true,
  default: show,
  DateTimePickerAndroid: { open: show },
  fake: { pick: (date) => showing.onValueChange({}, date), reset: () => show(null) },
};
