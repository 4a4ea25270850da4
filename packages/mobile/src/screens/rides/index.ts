export * from './balances';
export { ChatButton } from './ride/ChatButton';
