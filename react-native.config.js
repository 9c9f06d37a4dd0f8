const admob = require('./admob.json');

// Google's ad SDK crashes at launch without an app id, so it is linked only where admob.json has one.
const unlinked = ['ios', 'android'].filter((platform) => !admob[platform].appId).map((platform) => [platform, null]);

module.exports = {
  dependencies: {
    'react-native-google-mobile-ads': unlinked.length > 0 ? { platforms: Object.fromEntries(unlinked) } : {},
  },
};
