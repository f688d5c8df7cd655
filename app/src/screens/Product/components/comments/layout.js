export const AVATAR_GAP = 10;

export const avatarSizeOf = comment => (comment.parentId ? 28 : 32);
