import { useState } from 'react';

import { api, type Balance } from '../../../services/api';
import { useRetryableRequest } from '../useRetryableRequest';

function getSettlement({ rides }: Balance): { rideIds: string[] } {
  return { rideIds: rides.map(ride => ride.id) };
}

/** One balance. Once settled it leaves the server's list, so a copy is kept for Undo. */
export function useBalance(balanceId: string) {
  const query = api.useListBalancesQuery();
  const [settleBalance] = api.useSettleBalanceMutation();
  const [unsettleBalance] = api.useUnsettleBalanceMutation();
  const { sendRequest, ...requestState } = useRetryableRequest();
  const [settledBalance, setSettledBalance] = useState<Balance>();

  return {
    ...requestState,
    query,
    balance: settledBalance ?? query.currentData?.items.find(({ id }) => id === balanceId),
    isSettled: settledBalance !== undefined,
    /** Sends the IDs of the displayed rides, so a ride that has ended since stays unsettled. */
    markSettled: (balance: Balance): Promise<void> =>
      sendRequest(async () => {
        await settleBalance({ settlement: getSettlement(balance) }).unwrap();
        setSettledBalance(balance);
      }),
    undoSettlement: (balance: Balance): Promise<void> =>
      sendRequest(async () => {
        await unsettleBalance({ settlement: getSettlement(balance) }).unwrap();
        await query.refetch();
        setSettledBalance(undefined);
      }),
  };
}
