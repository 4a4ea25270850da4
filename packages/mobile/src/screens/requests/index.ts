export { NeighborFacts, NeighborHeader } from './NeighborProfile';
