/** The three notification switches. */
const NotificationSettings = () => null;

export default NotificationSettings;
