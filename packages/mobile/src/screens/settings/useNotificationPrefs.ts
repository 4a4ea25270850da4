import { useToast, type QueryResult } from '../../components';
import { api, type NotificationPrefs } from '../../services/api';
import { useAppDispatch } from '../../store';

export interface NotificationPrefsControl {
  query: QueryResult<NotificationPrefs>;
  setPref: (name: keyof NotificationPrefs, isEnabled: boolean) => Promise<void>;
}

/** `setPref` updates the cache optimistically and rolls back if the request fails. */
export function useNotificationPrefs(): NotificationPrefsControl {
  const dispatch = useAppDispatch();
  const { showErrorToast } = useToast();
  const query = api.useGetPrefsQuery();
  const [updatePrefs] = api.useUpdatePrefsMutation();

  const setPref: NotificationPrefsControl['setPref'] = async (name, isEnabled) => {
    if (!query.currentData) return;
    const patch = dispatch(
      api.util.updateQueryData('getPrefs', undefined, prefs => {
        prefs[name] = isEnabled;
      }),
    );
    try {
      await updatePrefs({
        notificationPrefs: { ...query.currentData, [name]: isEnabled },
      }).unwrap();
    } catch (error) {
      patch.undo();
      showErrorToast(error);
    }
  };

  return { query, setPref };
}
