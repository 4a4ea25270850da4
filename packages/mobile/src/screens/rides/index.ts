export { ChatButton } from './ride/ChatButton';
