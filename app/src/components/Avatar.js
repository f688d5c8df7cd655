import Picture from './common/Picture';

/** A member's round picture. */
const Avatar = ({member, size = 40, style}) => (
  <Picture
    uri={member.avatarUrl}
    name={member.displayName}
    size={size}
    radius={size / 2}
    style={style}
  />
);

export default Avatar;
