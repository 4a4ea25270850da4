export { startLocationSharing } from './locationSharing';
