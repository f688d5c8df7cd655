/** What a page says after each intent went through. */
export const NOTICES = new Map(
  Object.entries({
    submit: 'Your launch is in.',
    save: 'Changes saved.',
    withdraw: 'Launch withdrawn.',
    invite:
      'Invited. Tell them to accept it under My launches on this website.',
    accept: "You're now a maker of this launch.",
    decline: 'Invitation declined.',
    remove: 'Removed from this launch.',
    leave: 'You left that launch.',
    signOut: "You're signed out.",
    deleteAccount: 'Your account has been deleted.',
    hide: 'Hidden everywhere. The log can undo it.',
    unhide: 'It shows again.',
    dismiss: 'Reports dismissed.',
    suspend: 'Member suspended. Their votes count until you remove them.',
    restore: 'Member restored.',
    removeVotes: 'Votes removed.',
    setCategories: 'Categories saved.',
    addCategory: 'Category added.',
    renameCategory: 'Category renamed.',
    ban: 'Banned from new posts.',
    unban: 'Ban lifted.',
  }),
);
