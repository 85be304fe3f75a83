/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'SaysoWidgets',
  displayName: config.name,
  // Equal to the app's. The plugin's default would hide the widgets before iOS 18.
  deploymentTarget: '16.4',
  // An empty object makes the plugin copy the app's App Group.
  entitlements: {},
})
