export { getChatAlertId } from './alerts';
export * from './openSubject';
export * from './startNotifications';
