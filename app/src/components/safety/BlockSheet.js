import {blockMember} from '../../hooks/useBlocks';
import Avatar from '../Avatar';
import ConfirmSheet from '../common/ConfirmSheet';
import Effects from './Effects';

const EFFECTS = [
  ['comment-off-outline', "You won't see their comments."],
  [
    'account-remove-outline',
    'Follows between you end, and neither of you can follow the other.',
  ],
  ['bell-off-outline', 'No notifications pass between you.'],
  ['podium', 'Their products and votes stay on the board.'],
];

/** Says what a block does, and asks for it to be confirmed. */
const BlockSheet = ({member}) => (
  <ConfirmSheet
    picture={<Avatar member={member} size={56} />}
    title={`Block ${member.displayName}?`}
    message="They won't be told. You can undo it in Settings."
    confirmTitle="Block member"
    onConfirm={() => blockMember(member)}>
    <Effects effects={EFFECTS} />
  </ConfirmSheet>
);

export default BlockSheet;
