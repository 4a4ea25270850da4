export { MatchCard } from './MatchCard';
