const {readPhoneSettings} = require('./scripts/phone-settings');

const notLinked = {platforms: {android: null, ios: null}};

module.exports = {
  dependencies: {
    ...(readPhoneSettings().bugsnagApiKey ? {} : {'@bugsnag/react-native': notLinked}),
    // Sentry sends from JavaScript alone: its native reports would pass the scrubber by.
    '@sentry/react-native': notLinked,
    // iOS reads QR codes itself, without Google's ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
