export { useNeighborActions } from './useNeighborActions';
