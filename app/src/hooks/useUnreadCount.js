/** The number on the Me tab's badge. */
export const useUnreadCount = () => 0;
