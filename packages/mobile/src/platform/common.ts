// Types that several device interfaces share.

export type Language = 'en' | 'es';

/** `undetermined`: a request shows the system prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
