export { startSessionRevocation } from './revocation';
