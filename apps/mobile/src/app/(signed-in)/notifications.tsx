export { NotificationsScreen as default } from '../../features/reminders/notifications-screen';
