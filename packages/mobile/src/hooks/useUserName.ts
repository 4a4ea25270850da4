import { useTranslation } from 'react-i18next';

/** Returns a function that gives a user's first name, or "Former member" for a deleted account. */
export function useUserName(): (user: { firstName: string } | null) => string {
  const { t } = useTranslation();
  return user => user?.firstName ?? t('formerMember');
}
