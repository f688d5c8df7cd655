import Picture from './common/Picture';

/** A member's round picture. */
const Avatar = ({member, size = 40}) => (
  <Picture
    uri={member.avatarUrl}
    name={member.displayName}
    size={size}
    radius={size / 2}
  />
);

export default Avatar;
