/** The native pickers resolve this name in the system's time zone database, so they need no Intl. */
export const PICKER_TIME_ZONE = 'Europe/Zurich';
