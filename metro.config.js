const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Sentry's replay and feedback packages are for browsers, and would only make the bundle bigger.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {includeWebReplay: false, includeWebFeedback: false});
