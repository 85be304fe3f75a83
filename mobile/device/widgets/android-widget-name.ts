/** The provider's class name. Renaming it removes the widget from users' home screens. */
export const ANDROID_WIDGET_NAME = 'HomeScreenWidget'
